import {difference, groupBy} from 'es-toolkit';
import {isCalledOff} from '../bookings/status';
import type {BookingChange} from '../model/booking';
import type {GuestMessage, GuestMessageKind} from '../model/notification';
import type {Instant} from '../salonClock';
import {getsTexts} from './plan';

/** A text about a change, as opposed to a reminder. */
type News = Pick<GuestMessage, 'kind' | 'bookingId' | 'alsoFor' | 'replaced'>;

export type NewsOptions = {
  /** One text speaks for all the changes of its kind. */
  isSeries?: boolean;
  /** The guest already knows. Her reminders still follow the change. */
  quiet?: boolean | null;
};

function newsOfConfirmed(
  {before, after}: BookingChange,
  unsent: News | undefined,
): GuestMessageKind | undefined {
  if (before?.guestVersion !== after.guestVersion) return 'confirm';
  // A cancellation undone before its text went out never happened, for her.
  if (unsent?.kind === 'cancel') return unsent.replaced ?? undefined;
  const isNew = before.status === 'pending' || isCalledOff(before.status);
  if (isNew || unsent?.kind === 'confirm') return 'confirm';
  if (before.start !== after.start || unsent?.kind === 'move') return 'move';
  return before.staffId === after.staffId ? unsent?.kind : 'reassign';
}

/** A request is news only to a guest who takes it for confirmed. */
function newsOfPending(
  {before, after}: BookingChange,
  unsent: News | undefined,
): GuestMessageKind | undefined {
  const isOwed = [unsent?.kind, unsent?.replaced].includes('unconfirm');
  const isTakenBack =
    before?.status === 'confirmed' && after.history.at(-1)?.event === 'undone';
  return isOwed || (isTakenBack && unsent?.kind !== 'confirm')
    ? 'unconfirm'
    : undefined;
}

/** What to tell the guest about a change, in place of any `unsent` news. */
export function newsFor(
  change: BookingChange,
  unsent: News | undefined,
  now: Instant,
): GuestMessageKind | undefined {
  const {before, after} = change;
  if (!getsTexts(after, now)) return undefined;
  if (after.status === 'confirmed') return newsOfConfirmed(change, unsent);
  if (after.status === 'pending') return newsOfPending(change, unsent);
  if (!isCalledOff(after.status)) return undefined;
  if (before?.status === after.status) return unsent?.kind;
  return after.status === 'cancelled' ? 'cancel' : 'decline';
}

const bookingIdsOf = ({bookingId, alsoFor = []}: News) => [
  bookingId,
  ...alsoFor,
];

/** The same news as one text about these bookings, if there are any. */
const about = (
  {kind, replaced = null}: News,
  [bookingId, ...alsoFor]: string[],
): News[] => (bookingId ? [{kind, replaced, bookingId, alsoFor}] : []);

const onePerKind = (news: readonly News[]) =>
  Object.values(groupBy(news, ({kind}) => kind)).flatMap(alike =>
    alike[0] ? about(alike[0], alike.flatMap(bookingIdsOf)) : [],
  );

/** The texts to queue for the changes, in place of their `unsent` ones. */
export function planNews(
  changes: readonly BookingChange[],
  unsent: readonly News[],
  {isSeries, quiet}: NewsOptions,
  now: Instant,
): News[] {
  const fresh = changes.flatMap((change): News[] => {
    const bookingId = change.after.id;
    const earlier = unsent.find(each => bookingIdsOf(each).includes(bookingId));
    const kind = newsFor(change, earlier, now);
    // Knowing of this change, she has still not heard of the earlier one.
    if (!kind || (quiet && kind !== earlier?.kind)) return [];
    const replaced = earlier?.kind === kind ? earlier.replaced : earlier?.kind;
    return [{kind, bookingId, replaced: replaced ?? null}];
  });
  const changedIds = changes.map(({after}) => after.id);
  const restOfSeries = unsent.flatMap(news =>
    about(news, difference(bookingIdsOf(news), changedIds)),
  );
  return [...(isSeries ? onePerKind(fresh) : fresh), ...restOfSeries];
}
