import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {Screen} from '../common/Screen';

type Props = {
  title: string;
  form: {submit: () => void; formState: {isSubmitting: boolean}};
  children: ReactNode;
};

export function FormScreen({title, form, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('save')}
          loading={form.formState.isSubmitting}
          onPress={form.submit}
        />
      }>
      {children}
    </Screen>
  );
}
