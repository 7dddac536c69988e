import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatStart} from '../../domain/diary/describe';
import {calledOffStatus, type Remedy} from '../../domain/schedule/remedies';
import {useGuestName} from '../../hooks/booking/useGuestName';
import {type Settle, WAY_ICONS} from '../../hooks/team/useSettling';
import {useColumns} from '../../hooks/team/useTeam';
import {afterModalCloses} from '../../utils/afterModalCloses';
import {CancelSheet} from '../booking/CancelSheet';
import {Avatar} from '../common/Avatar';
import {Divider} from '../common/Divider';
import {IconLine} from '../common/IconLine';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';

type Props = {remedy: Remedy; onSettle: Settle; onClose: () => void};

export function RemedySheet({remedy, onSettle, onClose}: Props) {
  const {t} = useTranslation('rota', {keyPrefix: 'affected'});
  const navigation = useNavigation();
  const {booking, freeColleagues, newTime} = remedy;
  const name = useGuestName(booking);
  const hasColleagues = useColumns().some(({id}) => id !== booking.staffId);
  const [isCancelling, setCancelling] = useState(false);

  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={name} subtitle={formatStart(booking)} onClose={onClose}>
      {freeColleagues.map(colleague => (
        <ListRow
          key={colleague.id}
          leading={
            <Avatar
              name={colleague.name}
              colorIndex={colleague.color}
              size={36}
            />
          }
          title={t('handOver.to', {name: colleague.name})}
          hint={t('handOver.hint')}
          onPress={closeAnd(() => onSettle('handOver', {...remedy, colleague}))}
        />
      ))}
      {hasColleagues && freeColleagues.length === 0 && (
        <IconLine icon="account-off-outline" text={t('handOver.nobody')} />
      )}
      {hasColleagues && <Divider />}
      {newTime && (
        <ListRow
          icon={WAY_ICONS.move}
          tone="info"
          title={t('move.to', {time: formatStart(newTime)})}
          hint={t('move.hint')}
          onPress={closeAnd(() => onSettle('move', remedy))}
        />
      )}
      <ListRow
        icon="calendar-search"
        tone="info"
        title={t('move.other')}
        onPress={closeAnd(() =>
          navigation.navigate('BookingForm', {
            bookingId: booking.id,
            mode: 'move',
          }),
        )}
      />
      <ListRow
        icon={WAY_ICONS.cancel}
        tone="danger"
        title={t('cancel.action')}
        onPress={() => setCancelling(true)}
      />
      {isCancelling && (
        <CancelSheet
          booking={booking}
          status={calledOffStatus(booking)}
          onClose={() => {
            setCancelling(false);
            afterModalCloses(onClose);
          }}
        />
      )}
    </Sheet>
  );
}
