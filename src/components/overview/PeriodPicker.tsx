import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../config/tokens';
import {formatDate} from '../../domain/format';
import {PERIOD_KINDS, type PeriodKind} from '../../domain/overview/periods';
import {
  addDays,
  type DateRange,
  isWithin,
  type LocalDate,
} from '../../domain/time';
import {useLayout} from '../../hooks/useLayout';
import {useToday} from '../../hooks/useNow';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';
import {SegmentedControl} from '../common/SegmentedControl';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {describeDates} from '../rota/describe';

type Props = {
  kind: PeriodKind;
  range: DateRange;
  onKind: (kind: PeriodKind) => void;
  /** A day of the period to show, or null for the current period. */
  onDate: (date: LocalDate | null) => void;
};

export function PeriodPicker({kind, range, onKind, onDate}: Props) {
  const {t} = useTranslation('overview');
  const {isDesk} = useLayout();
  const today = useToday();
  const title = (
    <Text variant="title" align="center" aria-live="polite">
      {kind === 'month'
        ? formatDate(range.from, 'month')
        : describeDates(range, today)}
    </Text>
  );

  return (
    <View style={[styles.picker, isDesk && styles.inLine]}>
      <SegmentedControl
        label={t('period.label')}
        options={PERIOD_KINDS.map(value => ({
          value,
          label: t(`period.${value}.name`),
        }))}
        value={kind}
        onChange={onKind}
        style={isDesk && styles.part}
      />
      <Row style={isDesk && styles.part}>
        <IconButton
          icon="chevron-left"
          label={t(`period.${kind}.previous`)}
          onPress={() => onDate(addDays(range.from, -1))}
        />
        {isWithin(today, range) ? (
          <View style={styles.title}>
            {title}
            <Text variant="label" tone="muted" align="center">
              {t(`period.${kind}.current`)}
            </Text>
          </View>
        ) : (
          <Touchable onPress={() => onDate(null)} style={styles.title}>
            {title}
            <Text variant="label" tone="accent" align="center">
              {t(`period.${kind}.return`)}
            </Text>
          </Touchable>
        )}
        <IconButton
          icon="chevron-right"
          label={t(`period.${kind}.next`)}
          onPress={() => onDate(addDays(range.to, 1))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.sm, marginTop: spacing.sm},
  inLine: {flexDirection: 'row', justifyContent: 'space-between'},
  part: {width: 340},
  title: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
