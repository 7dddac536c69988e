import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Screen} from './Screen';
import {SubmitButton, type SubmitLook, type Submittable} from './SubmitButton';

type Props = {
  title: string;
  subtitle?: string;
  form: Submittable;
  button?: SubmitLook;
  children: ReactNode;
};

export function FormScreen({form, button, ...screen}: Props) {
  const navigation = useNavigation();
  return (
    <Screen
      {...screen}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} {...button} />}
    />
  );
}
