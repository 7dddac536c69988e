import {z} from 'zod';

import {clockTime, id, line, localDate, newId} from '../model/fields';
import type {Tombstone} from '../model/record';
import {
  type Absence,
  type AbsenceReason,
  absenceReason,
  type ExceptionDay,
} from '../model/schedule';
import {because} from '../refusal';
import {MAX_EXCEPTION_RUN} from '../schedule/exceptionRuns';
import {type ClockTime, daysBetween} from '../time';
import {returns, type StaffOperations} from './operation';
import {memberOperation} from './team';
import {shiftInput} from './workingHours';

type Times = Record<'from' | 'to', ClockTime | null>;

const optionalTime = clockTime.nullable().default(null);
const endsAfterStart = ({from, to}: Times) => !from || !to || from < to;

const absenceInput = z
  .strictObject({
    id: newId,
    staffId: id,
    kind: absenceReason.shape.kind,
    fromDate: localDate,
    toDate: localDate,
    from: optionalTime,
    to: optionalTime,
    note: line(120).default(''),
  })
  .refine(
    ({fromDate, toDate}) => fromDate <= toDate,
    because('last_day_before_first', 'toDate'),
  )
  .refine(({from, to}) => !from === !to, because('times_required', 'to'))
  .refine(endsAfterStart, because('ends_before_start', 'to'));

/** One date, or with `toDate` a run of them. */
const dates = z
  .strictObject({date: localDate, toDate: localDate.nullish()})
  .refine(
    ({date, toDate}) => date <= (toDate ?? date),
    because('last_day_before_first', 'toDate'),
  )
  .refine(
    ({date, toDate}) => daysBetween(date, toDate ?? date) < MAX_EXCEPTION_RUN,
    because('exception_too_long', 'toDate'),
  );

const exceptionInput = dates
  .safeExtend({
    closed: z.boolean(),
    from: optionalTime,
    to: optionalTime,
    reason: line(80).default(''),
    /** The run being edited: its dates that are left out become usual again. */
    replaces: dates.nullish(),
  })
  .refine(
    ({closed, from, to}) => closed || (from && to),
    because('times_required', 'to'),
  )
  .refine(
    day => day.closed || endsAfterStart(day),
    because('ends_before_start', 'to'),
  );

const absences = returns<{
  absences: (Absence | Tombstone)[];
  absenceReasons: (AbsenceReason | Tombstone)[];
}>();
const exceptionDays = returns<{exceptionDays: (ExceptionDay | Tombstone)[]}>();

export const rotaOperations = {
  'absence.set': {access: 'work', input: absenceInput, result: absences},
  'absence.delete': {
    access: 'work',
    input: z.strictObject({id}),
    result: absences,
  },
  'dayChange.set': memberOperation(
    shiftInput.safeExtend({staffId: id, date: localDate}),
  ),
  'dayChange.delete': memberOperation(
    z.strictObject({staffId: id, date: localDate}),
  ),
  'exceptionDay.set': {
    access: 'recordExceptionDays',
    input: exceptionInput,
    result: exceptionDays,
  },
  'exceptionDay.delete': {
    access: 'recordExceptionDays',
    input: dates,
    result: exceptionDays,
  },
} satisfies StaffOperations;
