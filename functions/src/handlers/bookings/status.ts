import {
  appliesToFollowing,
  canBecome,
  withLastStepUndone,
  withStatus,
} from '../../../../src/domain/bookings/status';
import type {DiaryHandler} from '../../gate/calls';
import {changeBookings} from './change';

export const setStatus: DiaryHandler<'booking.setStatus'> = changeBookings(
  (input, first) => (booking, act) =>
    booking === first ||
    (appliesToFollowing(input.status) &&
      canBecome(booking.status, input.status))
      ? withStatus(booking, input.status, act, input.reason)
      : booking,
);

export const undoStatus: DiaryHandler<'booking.undo'> = changeBookings(
  () => withLastStepUndone,
);
