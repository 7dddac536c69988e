import {clamp} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {RowText} from './RowText';
import {Text} from './Text';

type Props = {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
};

export function Stepper({
  label,
  hint,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: Props) {
  const {t} = useTranslation();
  const move = (by: number) => onChange(clamp(value + by, min, max));
  return (
    <Row role="group" aria-label={label}>
      <RowText title={label} hint={hint} />
      <IconButton
        icon="minus"
        tone="accent"
        label={t('field.decrease', {label})}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text
        variant="heading"
        align="center"
        aria-live="polite"
        style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon="plus"
        tone="accent"
        label={t('field.increase', {label})}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {minWidth: 64, fontVariant: ['tabular-nums']},
});
