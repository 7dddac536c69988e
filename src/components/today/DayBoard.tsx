import {useTranslation} from 'react-i18next';
import type {Queue} from '../../domain/diary/queue';
import {useLayout} from '../../hooks/useLayout';
import {Lane, Lanes} from '../common/Lanes';
import {QueueGroup} from './QueueGroup';

type Props = {queue: Queue; onFinished: (bookingId: string) => void};

/** Left to right at a desk. A phone starts with whoever is in the salon. */
export function DayBoard({queue, onFinished}: Props) {
  const {t} = useTranslation('today');
  const {isDesk} = useLayout();
  const [upcoming, arrived, inProgress, done] = (
    ['upcoming', 'arrived', 'inProgress', 'done'] as const
  ).map(name => (
    <QueueGroup
      key={name}
      title={t(`group.${name}`)}
      bookings={queue[name]}
      emptyHint={isDesk ? t(`nobody.${name}`) : undefined}
      onFinished={onFinished}
    />
  ));

  return isDesk ? (
    <Lanes>
      <Lane>{upcoming}</Lane>
      <Lane>{[arrived, inProgress]}</Lane>
      <Lane>{done}</Lane>
    </Lanes>
  ) : (
    [inProgress, arrived, upcoming, done]
  );
}
