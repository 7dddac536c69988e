import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import type {IconName} from '../../types/icon';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useInputStyles} from './useInputStyles';

export type PickerFieldProps = FieldProps & {
  placeholder?: string;
  disabled?: boolean;
};

type Props = PickerFieldProps & {
  icon: IconName;
  text: string | undefined;
  children: (close: () => void) => ReactNode;
};

/** A field whose value is chosen in a sheet. */
export function PickerField({
  icon,
  text,
  placeholder,
  disabled,
  children,
  ...field
}: Props) {
  const {t} = useTranslation();
  const shared = useInputStyles();
  const [isOpen, setOpen] = useState(false);
  const shown = text ?? placeholder ?? t('field.choose');
  const close = () => setOpen(false);
  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={open}
        style={[shared.frame, !!field.error && shared.invalid]}>
        <Text
          variant="input"
          tone={text ? 'default' : 'muted'}
          numberOfLines={2}
          style={styles.value}>
          {shown}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={field.label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flexGrow: 1, flexShrink: 1},
});
