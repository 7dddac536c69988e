import {z} from 'zod';

import {clockTime, localDate} from './fields';
import {record} from './record';

/** Its id is its date, so a date has one at most. */
export const exceptionDay = record.extend({
  salonId: z.string(),
  date: localDate,
  closed: z.boolean(),
  from: clockTime.nullable(),
  to: clockTime.nullable(),
  reason: z.string(),
  createdBy: z.string(),
});

/** Covers `from` to `to` on each of its dates, or whole days without them. */
export const absence = record.extend({
  staffId: z.string(),
  fromDate: localDate,
  toDate: localDate,
  from: clockTime.nullable(),
  to: clockTime.nullable(),
});

/** Has its absence's id. Kept apart, since colleagues may not read it. */
export const absenceReason = record.extend({
  staffId: z.string(),
  kind: z.enum(['leave', 'sick', 'blocked']),
  note: z.string(),
});

export type ExceptionDay = z.infer<typeof exceptionDay>;
export type Absence = z.infer<typeof absence>;
export type AbsenceReason = z.infer<typeof absenceReason>;
