import {withStatus} from '../../../../src/domain/bookings/status';
import type {Act, Booking} from '../../../../src/domain/model/booking';
import type {Context} from '../../context';
import {commitBookings} from '../../data/commitBookings';
import {synced} from '../../data/converter';
import {
  salonScope,
  type SalonTransaction,
  transact,
} from '../../data/salonScope';
import {logFault} from '../../logFault';
import {translate} from '../../translate';

const MAX_PER_RUN = 100;

const t = translate('messages');

async function lapse(transaction: SalonTransaction, bookingId: string) {
  const {read, now} = transaction;
  const before = await read.booking(bookingId);
  if (before.status !== 'pending' || Date.parse(before.start) > now) return;
  const act: Act = {at: now, by: {kind: 'system'}};
  const after = withStatus(before, 'declined', act, t('lapsed'));
  await commitBookings(transaction, [{before, after}]);
}

/** Declines the requests that nobody answered before their start. */
export async function lapseRequests(context: Context) {
  const {docs} = await context.db
    .collectionGroup('bookings')
    .withConverter(synced<Booking>())
    .where('status', '==', 'pending')
    .where('start', '<=', new Date(context.clock()).toISOString())
    .limit(MAX_PER_RUN)
    .get();
  for (const {id, salonId} of docs.map(doc => doc.data())) {
    await transact(salonScope(context, salonId), transaction =>
      lapse(transaction, id),
    ).catch(logFault);
  }
}
