import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii} from '../../config/tokens';
import {formatDate} from '../../domain/format';
import {plannableDates} from '../../domain/schedule/planning';
import {
  addDays,
  calendarDay,
  type DateRange,
  datesIn,
  weekAround,
} from '../../domain/time';
import {useToday} from '../../hooks/useNow';
import {themedStyles} from '../../hooks/useTheme';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {describeDates} from './describe';
import {RotaLine} from './RotaLine';

type Props = {week: DateRange; onChange: (week: DateRange) => void};

export function WeekHeader({week, onChange}: Props) {
  const {t} = useTranslation('rota');
  const styles = useStyles();
  const today = useToday();
  const limits = plannableDates(today);
  const step = (days: number) => onChange(weekAround(addDays(week.from, days)));

  return (
    <RotaLine
      lead={
        <Row gap="xs">
          <IconButton
            icon="chevron-left"
            label={t('week.previous')}
            disabled={week.from <= limits.from}
            onPress={() => step(-7)}
          />
          <Text variant="heading" align="center" level={2} style={styles.title}>
            {describeDates(week, today)}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('week.next')}
            disabled={week.to >= limits.to}
            onPress={() => step(7)}
          />
        </Row>
      }>
      {datesIn(week).map(date => {
        const isToday = date === today;
        return (
          <View key={date} style={[styles.day, isToday && styles.today]}>
            <Text variant="caption" tone={isToday ? 'onFill' : 'muted'}>
              {formatDate(date, 'weekdayShort')}
            </Text>
            <Text variant="item" tone={isToday ? 'onFill' : 'default'}>
              {calendarDay(date).date()}
            </Text>
          </View>
        );
      })}
    </RotaLine>
  );
}

const useStyles = themedStyles(({tones}) => ({
  title: {flex: 1},
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radii.button,
  },
  today: {backgroundColor: tones.accent.fill},
}));
