import type {RecurrenceRule} from '../../../src/domain/bookings/recurrence';
import type {Contact} from '../../../src/domain/contacts';
import type {Membership} from '../../../src/domain/model/staff';
import type {Instant} from '../../../src/domain/salonClock';
import type {LocalMonth} from '../../../src/domain/time';

/** Firestore deletes it some time after `purgeAt`, so code never relies on it. */
type ShortLived = {purgeAt: Instant};

export type Account = {
  uid: string;
  contact: Contact;
  membership: Membership | null;
};

/** Kept after a rename, so that old links work. */
export type Slug = {salonId: string};

export type Code = ShortLived & {
  hash: string;
  attempts: number;
  expiresAt: Instant;
};

export type Counter = ShortLived & {count: number};

export type Invitation = ShortLived &
  Membership & {contact: Contact; expiresAt: Instant};

export type Series = {id: string; rule: RecurrenceRule; bookingIds: string[]};

/** Changes with each write to the collections that it stands for. */
export type Revision = {stamp: string};

/** `ids`, `times` and `figures` are JSON arrays with an entry per booking. */
export type MonthSheet = {
  staffId: string;
  month: LocalMonth;
  ids: string;
  times: string;
  figures: string;
};
