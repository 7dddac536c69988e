import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';
import {Row} from './Row';
import {RowText} from './RowText';
import {Touchable} from './Touchable';

const marks = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
} as const;

type Props = {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** One choice of several. */
  radio?: boolean;
  disabled?: boolean;
  leading?: ReactNode;
  /** Sits beside the pressable part, so it may be a control. */
  trailing?: ReactNode;
};

export function CheckRow({
  label,
  hint,
  checked,
  onChange,
  radio = false,
  disabled,
  leading,
  trailing,
}: Props) {
  const {colors, tones} = useTheme();
  const role = radio ? 'radio' : 'checkbox';
  return (
    <Row>
      <Touchable
        role={role}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(radio || !checked)}
        style={styles.row}>
        <Icon
          name={marks[role][checked ? 'on' : 'off']}
          size={24}
          color={checked ? tones.accent.fill : colors.controlBorder}
        />
        {leading}
        <RowText title={label} hint={hint} />
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
