import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AfterVisitButtons} from '../components/booking/AfterVisitButtons';
import {BookingHistory} from '../components/booking/BookingHistory';
import {GuestCard} from '../components/booking/GuestCard';
import {MoreActions} from '../components/booking/MoreActions';
import {StatusBanner} from '../components/booking/StatusBanner';
import {StepButtons} from '../components/booking/StepButtons';
import {VisitCard} from '../components/booking/VisitCard';
import {EmptyState} from '../components/common/EmptyState';
import {ErrorState} from '../components/common/ErrorState';
import {IconButton} from '../components/common/IconButton';
import {Lane, Lanes} from '../components/common/Lanes';
import {Row} from '../components/common/Row';
import {Screen} from '../components/common/Screen';
import {Skeleton} from '../components/common/Skeleton';
import {TapShield} from '../components/common/TapShield';
import {BookingMessages} from '../components/messages/BookingMessages';
import {holdsSlot, isOpen} from '../domain/bookings/status';
import {id} from '../domain/model/fields';
import {useBooking} from '../hooks/booking/useBookings';
import {useClient} from '../hooks/clients/useClient';
import type {ScreenProps} from '../navigation/routes';

const parameters = z.object({bookingId: id.optional()}).catch({});

export default function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>) {
  const {t} = useTranslation(['booking', 'common']);
  const {bookingId} = parameters.parse(route.params);
  const {booking, isLoading, failure, retry} = useBooking(bookingId);
  const card = useClient(booking?.clientId);
  const header = {title: t('detail.title'), onBack: navigation.goBack};

  if (!booking) {
    return (
      <Screen {...header}>
        {isLoading && <Skeleton />}
        {failure ? <ErrorState hint={failure} onRetry={retry} /> : null}
        {!isLoading && !failure && (
          <EmptyState
            icon="calendar-question"
            tone="neutral"
            title={t('detail.missing')}
            hint={t('detail.missingHint')}
            action={{
              label: t('common:bookingList'),
              onPress: () => navigation.replace('BookingList'),
            }}
          />
        )}
      </Screen>
    );
  }

  const hasNextSteps = holdsSlot(booking.status) || !!card;
  return (
    <Screen
      {...header}
      width="wide"
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('common:edit')}
          onPress={() => navigation.navigate('BookingForm', {bookingId})}
        />
      }
      footer={
        hasNextSteps && (
          <Row wrap>
            {isOpen(booking.status) ? (
              <StepButtons booking={booking} />
            ) : (
              <AfterVisitButtons booking={booking} />
            )}
            <TapShield arrangement={booking.status} />
          </Row>
        )
      }>
      <StatusBanner booking={booking} />
      <Lanes>
        <Lane>
          <GuestCard booking={booking} />
          <VisitCard booking={booking} />
        </Lane>
        <Lane>
          <MoreActions booking={booking} />
          <BookingMessages booking={booking} />
          <BookingHistory booking={booking} />
        </Lane>
      </Lanes>
    </Screen>
  );
}
