import {photosOf} from '../../data/photos';
import {
  type SalonScope,
  type SalonTransaction,
  transact,
} from '../../data/salonScope';

/** Each may be on a month sheet of its own, which is rewritten with it. */
const BOOKINGS_PER_BATCH = 40;
/** A transaction holds 10 MiB, and a deleted document counts in full. */
const PHOTOS_PER_BATCH = 5;
const INBOX_ITEMS_PER_BATCH = 200;

/** Runs `step` in one transaction after another, until it gives a result. */
export async function inBatches<Result>(
  scope: SalonScope,
  step: (transaction: SalonTransaction) => Promise<Result | null>,
): Promise<Result> {
  return (await transact(scope, step)) ?? inBatches(scope, step);
}

export const bookingBatch = ({data}: SalonScope, clientId: string) =>
  data.bookings.where('clientId', '==', clientId).limit(BOOKINGS_PER_BATCH);

/** The next batch of what points to a card, or null when nothing does. */
export async function attachedTo(
  transaction: SalonTransaction,
  clientId: string,
) {
  const {data, read} = transaction;
  const [bookings, photos, inbox] = await Promise.all([
    read.list(bookingBatch(transaction, clientId)),
    read.list(photosOf(data, clientId).limit(PHOTOS_PER_BATCH)),
    read.list(
      data.inbox.where('clientId', '==', clientId).limit(INBOX_ITEMS_PER_BATCH),
    ),
  ]);
  return bookings.length + photos.length + inbox.length > 0
    ? {bookings, photos, inbox}
    : null;
}

export type Attached = NonNullable<Awaited<ReturnType<typeof attachedTo>>>;
