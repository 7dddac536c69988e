import {useTranslation} from 'react-i18next';
import {formatDate, formatTime} from '../../domain/format';
import {guessShortName} from '../../domain/names';
import type {Remedy} from '../../domain/schedule/remedies';
import {type Settle, WAY_ICONS} from '../../hooks/team/useSettling';
import {BookingRow} from '../booking/BookingRow';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';

type Props = {
  remedy: Remedy;
  isBusy: boolean;
  onSettle: Settle;
  onChoose: () => void;
};

/** A booking with the likeliest remedy one tap away. */
export function AffectedRow({remedy, isBusy, onSettle, onChoose}: Props) {
  const {t} = useTranslation('rota', {keyPrefix: 'affected'});
  const {booking, colleague, newTime} = remedy;
  const handOver = colleague && {
    icon: WAY_ICONS.handOver,
    label: t('handOver.to', {name: guessShortName(colleague.name)}),
    onPress: () => onSettle('handOver', remedy),
  };
  const move = newTime && {
    icon: WAY_ICONS.move,
    tone: 'info' as const,
    label: t('move.to', {
      time: `${formatDate(newTime.date, 'short')} ${formatTime(newTime.time)}`,
    }),
    onPress: () => onSettle('move', remedy),
  };
  const likeliest = handOver ?? move;

  return (
    <BookingRow
      booking={booking}
      actions={
        <>
          <Button
            grow
            compact
            variant="secondary"
            disabled={isBusy}
            {...(likeliest ?? {label: t('choose'), onPress: onChoose})}
          />
          {likeliest && (
            <IconButton
              icon="dots-horizontal"
              tone="neutral"
              label={t('otherWay')}
              disabled={isBusy}
              onPress={onChoose}
            />
          )}
        </>
      }
    />
  );
}
