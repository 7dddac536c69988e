import {
  appliesToFollowing,
  canBecome,
  withLastStepUndone,
  withStatus,
} from '../../../../src/domain/bookings/status';
import type {Handler} from '../../gate/calls';
import {changeBookings} from './change';

export const setStatus: Handler<'booking.setStatus'> = (input, call) =>
  changeBookings(
    input,
    call,
    first => (booking, act) =>
      booking === first ||
      (appliesToFollowing(input.status) &&
        canBecome(booking.status, input.status))
        ? withStatus(booking, input.status, act, input.reason)
        : booking,
  );

export const undoStatus: Handler<'booking.undo'> = (input, call) =>
  changeBookings(input, call, () => withLastStepUndone);
