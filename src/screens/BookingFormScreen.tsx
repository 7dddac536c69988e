import {intersection} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {BookingForm} from '../components/bookingForm/BookingForm';
import {EmptyState} from '../components/common/EmptyState';
import {ErrorState} from '../components/common/ErrorState';
import {Screen} from '../components/common/Screen';
import {Skeleton} from '../components/common/Skeleton';
import {draftOf, newDraft} from '../domain/bookings/draft';
import {clockTime, id, localDate} from '../domain/model/fields';
import {preferredMember} from '../domain/team/members';
import {toClockTime} from '../domain/time';
import {useBooking} from '../hooks/booking/useBookings';
import {useClient} from '../hooks/clients/useClient';
import {useServices} from '../hooks/services/useServices';
import {useColumns, useMe} from '../hooks/team/useTeam';
import {useNow} from '../hooks/useNow';
import {errorText} from '../i18n/errorText';
import type {ScreenProps} from '../navigation/routes';
import {newId} from '../utils/newId';

const routeParams = z.object({
  bookingId: id.optional().catch(undefined),
  mode: z.enum(['walkIn', 'move', 'tie']).optional().catch(undefined),
  date: localDate.optional().catch(undefined),
  time: clockTime.optional().catch(undefined),
  staffId: id.optional().catch(undefined),
  clientId: id.optional().catch(undefined),
  serviceIds: z.string().catch(''),
});

type Props = {params: z.infer<typeof routeParams>; onBack: () => void};

export default function BookingFormScreen({
  navigation,
  route,
}: ScreenProps<'BookingForm'>) {
  const params = routeParams.parse(route.params ?? {});
  const Form = params.bookingId ? ExistingBooking : NewBooking;
  return (
    <Form
      key={JSON.stringify(params)}
      params={params}
      onBack={navigation.goBack}
    />
  );
}

function NewBooking({params, onBack}: Props) {
  const {t} = useTranslation('bookingForm');
  const [bookingId] = useState(newId);
  const now = useNow();
  const me = useMe();
  const columns = useColumns();
  const client = useClient(params.clientId);
  const offered = useServices().map(service => service.id);
  const walkIn = params.mode === 'walkIn';
  const mode = walkIn ? 'walkIn' : 'create';
  const member = preferredMember(columns, params.staffId, me.id);

  if (!member) {
    return (
      <Screen title={t(`title.${mode}`)} onBack={onBack}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('noColumn.title')}
          hint={t('noColumn.hint')}
        />
      </Screen>
    );
  }
  const start = newDraft({
    id: bookingId,
    walkIn,
    clientId: client?.id ?? null,
    staffId: member.id,
    serviceIds: intersection(
      [...new Set(params.serviceIds.split(','))],
      offered,
    ),
    date: params.date ?? now.date,
    time: params.time ?? (walkIn ? toClockTime(now.minute) : null),
  });
  return (
    <BookingForm
      mode={mode}
      start={start}
      isForAnyone={walkIn && !params.staffId}
    />
  );
}

function ExistingBooking({params, onBack}: Props) {
  const {t} = useTranslation('bookingForm');
  const {
    booking: live,
    isLoading,
    failure,
    retry,
  } = useBooking(params.bookingId);
  // Kept, so that what was typed outlives the booking leaving her view.
  const [booking, setBooking] = useState(live);
  if (live && !booking) setBooking(live);
  const mode = params.mode && params.mode !== 'walkIn' ? params.mode : 'edit';

  if (booking) {
    return (
      <BookingForm mode={mode} start={draftOf(booking)} booking={booking} />
    );
  }
  return (
    <Screen title={t(`title.${mode}`)} onBack={onBack}>
      {isLoading ? (
        <Skeleton />
      ) : (
        <ErrorState
          hint={failure ?? errorText('booking_not_found')}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}
