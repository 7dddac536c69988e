import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {
  type BookingDraft,
  changedFields,
  checkedDraft,
  draftOf,
  textingOf,
} from '../../domain/bookings/draft';
import {memberForWalkIn} from '../../domain/bookings/walkIn';
import type {Booking} from '../../domain/model/booking';
import {refuse} from '../../domain/refusal';
import {bookingsApi} from '../../services/api/bookingsApi';
import {useClient} from '../clients/useClient';
import {useMe} from '../team/useTeam';
import {useAction} from '../useAction';
import {useCheckedForm} from '../useCheckedForm';
import {useLeaveGuard} from '../useLeaveGuard';
import {useDraftPreview} from './useDraftPreview';
import {useSaveBooking} from './useSaveBooking';

export type BookingFormOptions = {
  start: BookingDraft;
  /** The booking being edited, as it was when the form opened. */
  booking?: Booking;
  /** Goes to whoever is free, until a member is picked. */
  isForAnyone?: boolean;
};

export type BookingFormState = ReturnType<typeof useBookingForm>;

export function useBookingForm({
  start,
  booking,
  isForAnyone,
}: BookingFormOptions) {
  const me = useMe();
  const saving = useSaveBooking();
  const [opened, setOpened] = useState(booking);
  const [tellsOfMove, setTellsOfMove] = useState(true);
  const form = useCheckedForm(checkedDraft, start, async input => {
    const isSaved = opened
      ? !isChanged ||
        (await saving.update(opened, draft, isMoved && !tellsOfMove))
      : await saving.create(input);
    if (isSaved) leave();
  });
  const {control, formState, setValue} = form;
  const draft: BookingDraft = useWatch({control, compute: values => values});
  const team = useDraftPreview(draft, opened);
  const client = useClient(draft.clientId);
  const isWalkIn = draft.walkIn || opened?.source === 'walkin';
  const chosen = team.find(({member}) => member.id === draft.staffId);

  const changed = opened ? changedFields(draftOf(opened), draft) : {};
  const isChanged: boolean = opened
    ? Object.keys(changed).length > 0
    : formState.isDirty;
  const isMoved = Boolean(changed.date ?? changed.time ?? changed.staffId);
  const claimsTime =
    !opened || isMoved || Boolean(changed.serviceIds ?? changed.adjustments);
  const leave = useLeaveGuard(isChanged);

  const isUndecided =
    isForAnyone && !formState.touchedFields.staffId && !formState.isSubmitting;
  const proposedId =
    isUndecided && draft.serviceIds.length > 0
      ? memberForWalkIn(team, draft.serviceIds)?.id
      : undefined;
  useEffect(() => {
    if (proposedId) setValue('staffId', proposedId);
  }, [proposedId, setValue]);

  /** Takes up a colleague's changes, and keeps her own on top of them. */
  const reload = useAction(async () => {
    const latest =
      (await bookingsApi.byId(me, draft.id)) ?? refuse('booking_not_found');
    form.reset({...draftOf(latest), ...changed});
    setOpened(latest);
    saving.clearObstacle();
  });

  return {
    control,
    draft,
    opened,
    team,
    member: chosen?.member,
    lines: chosen?.lines ?? [],
    clashes: chosen && claimsTime ? chosen.clashes : [],
    errors: formState.errors,
    isMoved,
    texting: isWalkIn ? undefined : textingOf(client),
    tellsOfMove,
    setTellsOfMove,
    submit: form.submit,
    isSaving: formState.isSubmitting,
    scopeQuestion: saving.scopeQuestion,
    obstacle: saving.obstacle,
    reload: reload.run,
    leave,
  };
}
