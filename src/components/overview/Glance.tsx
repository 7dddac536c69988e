import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {periodAround} from '../../domain/overview/periods';
import type {Overview} from '../../domain/overview/summary';
import {useLayout} from '../../hooks/useLayout';
import {useToday} from '../../hooks/useNow';
import {Row} from '../common/Row';
import {GlanceCard} from './GlanceCard';

type Props = {week: Overview};

/** Today and this week, whichever period is open below. */
export const Glance = memo(function Glance({week}: Props) {
  const {t} = useTranslation('overview');
  const {isDesk} = useLayout();
  const today = useToday();
  const day = week.days.find(({date}) => date === today);
  return (
    <Row gap={isDesk ? 'xl' : 'md'} align="stretch">
      {day && (
        <GlanceCard
          title={t('period.day.current')}
          icon="white-balance-sunny"
          tone="accent"
          range={periodAround.day(today)}
          totals={day}
        />
      )}
      <GlanceCard
        title={t('period.week.current')}
        icon="calendar-week"
        tone="info"
        range={week}
        totals={week}
      />
    </Row>
  );
});
