import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../domain/bookings/status';
import type {Booking} from '../../domain/model/booking';
import type {Client} from '../../domain/model/client';
import {formatPhone} from '../../domain/phones';
import {useGuestName} from '../../hooks/booking/useGuestName';
import {useClient} from '../../hooks/clients/useClient';
import {reachOut} from '../../hooks/reachOut';
import {Avatar} from '../common/Avatar';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconLine} from '../common/IconLine';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Tag} from '../common/Tag';
import {GuestWarning} from './GuestWarning';

const look = {variant: 'secondary', compact: true, grow: true} as const;

type Props = {booking: Booking};

export function GuestCard({booking}: Props) {
  const {t} = useTranslation('booking');
  const navigation = useNavigation();
  const name = useGuestName(booking);
  const card = useClient(booking.clientId);
  const hasNoCard = !booking.clientId && !booking.clientDeleted;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={48} />
        <RowText
          variant="heading"
          title={name}
          hint={card?.phone ? formatPhone(card.phone) : undefined}
        />
      </Row>
      {card && <CardFacts card={card} />}
      {hasNoCard && isOpen(booking.status) && (
        <Button
          {...look}
          icon="account-plus-outline"
          label={t('detail.tie')}
          onPress={() =>
            navigation.navigate('BookingForm', {
              bookingId: booking.id,
              mode: 'tie',
            })
          }
        />
      )}
    </Card>
  );
}

function CardFacts({card}: {card: Client}) {
  const {t} = useTranslation('booking');
  const navigation = useNavigation();

  const {id, phone, visitDates, noShows} = card;
  return (
    <>
      <Row wrap>
        <Tag
          tone="accent"
          label={
            visitDates.length > 0
              ? t('detail.visits', {number: visitDates.length})
              : t('detail.firstVisit')
          }
        />
        {noShows > 0 && (
          <Tag tone="danger" label={t('detail.noShows', {number: noShows})} />
        )}
      </Row>
      <GuestWarning clientId={id} />
      <IconLine icon="heart-outline" text={card.preferences} />
      <Row wrap>
        {phone ? (
          <>
            <Button
              {...look}
              icon="phone-outline"
              label={t('guest.call')}
              onPress={() => reachOut('call', phone)}
            />
            <Button
              {...look}
              icon="message-text-outline"
              label={t('guest.text')}
              onPress={() => reachOut('text', phone)}
            />
          </>
        ) : null}
        <Button
          {...look}
          icon="card-account-details-outline"
          label={t('detail.card')}
          onPress={() => navigation.navigate('ClientCard', {clientId: id})}
        />
      </Row>
    </>
  );
}
