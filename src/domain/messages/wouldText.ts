import type {BookingChange} from '../model/booking';
import type {Client} from '../model/client';
import {isMobile} from '../phones';
import type {Instant} from '../salonClock';
import {newsFor} from './plan';

const takesTexts = ({smsOptIn, phone}: Client) =>
  smsOptIn && phone !== null && isMobile(phone);

/** Whether the guest hears of a change, as far as a member's device can tell. */
export const wouldText = (
  change: BookingChange,
  card: Client | undefined,
  now: Instant,
) => !!newsFor(change, undefined, now) && (!card || takesTexts(card));
