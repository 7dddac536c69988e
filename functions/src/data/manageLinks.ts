import {randomBytes} from 'node:crypto';

import type {Booking} from '../../../src/domain/model/booking';
import {refuse} from '../../../src/domain/refusal';
import type {Instant} from '../../../src/domain/salonClock';
import {DAY_MS} from '../../../src/domain/time';
import type {Context} from '../context';
import {digest, keyedDigest} from '../digest';
import {serverOnly} from './converter';
import type {SalonScope, SalonTransaction} from './salonScope';

const LINK_BYTES = 12;
const WORKS_AFTER_END_MS = 30 * DAY_MS;
/** Longer than any horizon, since the booking may yet be moved. */
const KEPT_AFTER_END_MS = 400 * DAY_MS;

export type ManageLink = Pick<Booking, 'salonId' | 'guestVersion'> & {
  bookingId: string;
  purgeAt: Instant;
};

const linkRef = ({db}: Context, link: string) =>
  db
    .collection('manageLinks')
    .withConverter(serverOnly<ManageLink>())
    .doc(digest(link));

const linkTo = ({id, salonId, guestVersion, end}: Booking): ManageLink => ({
  salonId,
  bookingId: id,
  guestVersion,
  purgeAt: Date.parse(end) + KEPT_AFTER_END_MS,
});

export const manageUrl = (context: Context, link: string) =>
  `${context.settings().publicUrl}/f/${link}`;

/** A new address at which the guest can see, move or cancel the booking. */
export async function issueManageLink(context: Context, booking: Booking) {
  const link = randomBytes(LINK_BYTES).toString('base64url');
  await linkRef(context, link).create(linkTo(booking));
  return manageUrl(context, link);
}

/** The link that the page shows. Keyed, not drawn, so a retry gets the same. */
export function attachManageLink(
  {context, tx}: SalonTransaction,
  booking: Booking,
) {
  const {salonId, id, createdAt} = booking;
  const secret = keyedDigest(context, 'manage link', salonId, id, createdAt);
  const link = Buffer.from(secret, 'hex').toString('base64url', 0, LINK_BYTES);
  tx.set(linkRef(context, link), linkTo(booking));
  return link;
}

export const findManageLink = async (context: Context, link: string) =>
  (await linkRef(context, link).get()).data() ?? refuse('link_not_found');

export const isStillHers = (booking: Booking, guestVersion: number) =>
  booking.guestVersion === guestVersion && !booking.clientDeleted;

export async function linkedBooking(
  {context, data, read}: SalonScope,
  {bookingId, guestVersion}: ManageLink,
) {
  const booking = await read.get(
    data.bookings.doc(bookingId),
    'link_not_found',
  );
  const {clientId, end} = booking;
  const card = clientId && (await read.find(data.clients.doc(clientId)));
  const isRecent = context.clock() < Date.parse(end) + WORKS_AFTER_END_MS;
  return card && isRecent && isStillHers(booking, guestVersion)
    ? {booking, card}
    : refuse('link_not_found');
}
