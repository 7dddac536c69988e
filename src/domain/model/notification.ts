import type {Instant} from '../salonClock';
import type {InboxItem} from './inbox';

export type GuestMessageKind =
  'confirm' | 'decline' | 'move' | 'reassign' | 'cancel' | 'reminder';

type Delivery = {
  id: string;
  salonId: string;
  dueAt: Instant;
  status: 'queued' | 'sent' | 'failed';
  attempts: number;
  purgeAt: Instant;
};

/** Holds no number and no text: both are read when it is sent. */
type GuestMessage = {
  channel: 'sms';
  kind: GuestMessageKind;
  bookingId: string;
  /** How many bookings of a series it speaks for. */
  occurrences: number;
};

type MemberPush = {
  channel: 'push';
  kind: InboxItem['kind'];
  bookingId: string | null;
  staffId: string;
  inboxId: string;
};

export type Message = GuestMessage | MemberPush;

/** A message in the queue, or the record of one that has left it. */
export type Notification = Message & Delivery;
