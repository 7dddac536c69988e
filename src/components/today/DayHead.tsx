import {useTranslation} from 'react-i18next';
import type {Queue} from '../../domain/diary/queue';
import {Lane, Lanes} from '../common/Lanes';
import {DaySummaryCard} from './DaySummaryCard';
import {QueueGroup} from './QueueGroup';
import {UnfinishedPrompt} from './UnfinishedPrompt';

/** More would push the day itself off the screen. */
const REQUESTS_AT_FIRST = 3;

type Props = {queue: Queue};

/** What waits for an answer, and how the day stands. */
export function DayHead({queue}: Props) {
  const {t} = useTranslation('today');
  const {requests, unfinished, visits} = queue;
  const hasStanding = unfinished.length > 0 || visits.length > 0;
  if (requests.length === 0 && !hasStanding) return null;
  return (
    <Lanes>
      {requests.length > 0 && (
        <Lane>
          <QueueGroup
            showDate
            title={t('group.requests')}
            bookings={requests}
            limit={REQUESTS_AT_FIRST}
          />
        </Lane>
      )}
      {hasStanding && (
        <Lane>
          {unfinished.length > 0 && <UnfinishedPrompt bookings={unfinished} />}
          {visits.length > 0 && <DaySummaryCard queue={queue} />}
        </Lane>
      )}
    </Lanes>
  );
}
