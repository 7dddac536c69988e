import type {Firestore} from 'firebase-admin/firestore';

import type {Booking} from '../../../src/domain/model/booking';
import type {Client} from '../../../src/domain/model/client';
import type {InboxItem} from '../../../src/domain/model/inbox';
import type {Notification} from '../../../src/domain/model/notification';
import type {Tombstone} from '../../../src/domain/model/record';
import type {Salon} from '../../../src/domain/model/salon';
import type {
  Absence,
  AbsenceReason,
  ExceptionDay,
} from '../../../src/domain/model/schedule';
import type {Service} from '../../../src/domain/model/service';
import type {Staff} from '../../../src/domain/model/staff';
import {serverOnly, synced} from './converter';
import type {
  Account,
  Code,
  Counter,
  Invitation,
  MonthSheet,
  Revision,
  Series,
  Slug,
} from './documents';

export function rootData(db: Firestore) {
  const hidden = <T>(name: string) =>
    db.collection(name).withConverter(serverOnly<T>());
  return {
    salons: db.collection('salons').withConverter(synced<Salon>()),
    accounts: hidden<Account>('accounts'),
    slugs: hidden<Slug>('slugs'),
    codes: hidden<Code>('codes'),
    limits: hidden<Counter>('limits'),
    invitations: hidden<Invitation>('invitations'),
  };
}

export function salonData(db: Firestore, salonId: string) {
  const salon = rootData(db).salons.doc(salonId);
  const shared = <T>(name: string) =>
    salon.collection(name).withConverter(synced<T>());
  const hidden = <T>(name: string) =>
    salon.collection(name).withConverter(serverOnly<T>());
  const revisions = hidden<Revision>('revisions');
  return {
    salon,
    staff: shared<Staff>('staff'),
    services: shared<Service>('services'),
    exceptionDays: shared<ExceptionDay | Tombstone>('exceptionDays'),
    absences: shared<Absence | Tombstone>('absences'),
    absenceReasons: shared<AbsenceReason | Tombstone>('absenceReasons'),
    bookings: shared<Booking>('bookings'),
    clients: shared<Client | Tombstone>('clients'),
    inbox: shared<InboxItem | Tombstone>('inbox'),
    series: hidden<Series>('series'),
    notifications: hidden<Notification>('notifications'),
    monthSheets: hidden<MonthSheet>('monthSheets'),
    revisions: {setup: revisions.doc('setup'), diary: revisions.doc('diary')},
  };
}

export type SalonData = ReturnType<typeof salonData>;

/** Everyone but the removed. */
export const teamOf = ({staff}: SalonData) =>
  staff.where('status', '!=', 'removed');
