import type {z} from 'zod';
import {booking} from './booking';
import {client} from './client';
import {inboxItem} from './inbox';
import {absence, absenceReason, exceptionDay} from './schedule';
import {service} from './service';
import {staff} from './staff';

const schemas = {
  staff,
  services: service,
  exceptionDays: exceptionDay,
  absences: absence,
  absenceReasons: absenceReason,
  clients: client,
  bookings: booking,
  inbox: inboxItem,
};

/** A collection that devices keep a copy of. */
export type SyncedName = keyof typeof schemas;
export type SyncedRecords = {[N in SyncedName]: z.output<(typeof schemas)[N]>};

export const syncedSchemas: {[N in SyncedName]: z.ZodType<SyncedRecords[N]>} =
  schemas;

export const SYNCED_NAMES = Object.keys(schemas) as SyncedName[];
