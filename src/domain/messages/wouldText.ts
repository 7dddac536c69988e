import type {BookingChange} from '../model/booking';
import type {Client} from '../model/client';
import type {Instant} from '../salonClock';
import {whyUnreachable} from './delivery';
import {newsFor} from './news';

/** Whether the guest hears of a change, as far as a member's device can tell. */
export const wouldText = (
  change: BookingChange,
  card: Client | undefined,
  now: Instant,
) => !!newsFor(change, undefined, now) && !(card && whyUnreachable(card));
