import type {Instant} from '../salonClock';
import type {InboxItem} from './inbox';

/** The texts of a booking's ordinary course. */
export const USUAL_MESSAGE_KINDS = [
  'confirm',
  'reminder',
  'move',
  'reassign',
  'cancel',
  'decline',
] as const;

/** `unconfirm` takes back a confirmation that was given by mistake. */
export type GuestMessageKind =
  (typeof USUAL_MESSAGE_KINDS)[number] | 'unconfirm';

/** Why a message was not to be sent. */
export type SkipReason =
  | 'no_phone'
  | 'not_mobile'
  | 'opted_out'
  | 'too_late'
  | 'superseded'
  | 'outdated';

/** Why a message that was to be sent did not go. */
export type FailureReason =
  'country' | 'daily_cap' | 'allowance' | 'unconfigured' | 'gateway';

export type Delivery = {
  status: 'queued' | 'sent' | 'failed' | 'skipped';
  /** When the sender next takes it up. A lease and a retry both put this off. */
  dueAt: Instant;
  attempts: number;
  /** While a run of the sender holds it, it may already have arrived. */
  leased: boolean;
  reason: SkipReason | FailureReason | null;
  /** When it left the queue. */
  settledAt: Instant | null;
};

/** Holds no number and no text: both are read when it is sent. */
export type GuestMessage = {
  channel: 'sms';
  kind: GuestMessageKind;
  bookingId: string;
  /** The later bookings of a series that it also speaks for. */
  alsoFor?: string[];
  /** The unsent news that it took the place of, which an undo brings back. */
  replaced?: GuestMessageKind | null;
  /** On a reminder: how long before the start it is meant for. */
  offsetMin?: number;
};

/** An inbox item, pushed at once or sent as an `alert` when left unread. */
export type MemberMessage = {
  channel: 'push' | 'alert';
  kind: InboxItem['kind'];
  bookingId: string | null;
  staffId: string;
  inboxId: string;
};

export type Message = GuestMessage | MemberMessage;

/** A message in the queue, or the record of one that has left it. */
export type Notification = Message &
  Delivery & {id: string; salonId: string; purgeAt: Instant};
