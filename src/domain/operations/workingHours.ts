import {sortBy} from 'es-toolkit';
import {z} from 'zod';

import {clockTime, isDistinct, localDate, weekday} from '../model/fields';
import {because, type RefusalCode} from '../refusal';
import type {Shift} from '../schedule/planning';
import {contains, overlaps, type Span, toSpan} from '../schedule/spans';
import {mondayOf} from '../time';

export const MAX_BREAKS = 3;

function breakProblem(
  pause: Span,
  earlier: readonly Span[],
  work: Span,
): RefusalCode | null {
  if (pause.to <= pause.from) return 'ends_before_start';
  if (!contains(work, pause)) return 'break_outside_hours';
  return earlier.some(other => overlaps(other, pause))
    ? 'breaks_overlap'
    : null;
}

/** What is wrong with a shift's end, and with each of its breaks. */
export function shiftProblems(shift: Shift): {
  to?: RefusalCode;
  breaks: (RefusalCode | null)[];
} {
  if (!shift.isWorking) return {breaks: []};
  if (shift.to <= shift.from) return {to: 'ends_before_start', breaks: []};
  const pauses = shift.breaks.map(toSpan);
  return {
    breaks: pauses.map((pause, index) =>
      breakProblem(pause, pauses.slice(0, index), toSpan(shift)),
    ),
  };
}

export const shiftInput = z
  .strictObject({
    isWorking: z.boolean(),
    from: clockTime,
    to: clockTime,
    breaks: z
      .array(z.strictObject({from: clockTime, to: clockTime}))
      .max(MAX_BREAKS, {abort: true}),
  })
  .superRefine((shift, context) => {
    const report = (message: RefusalCode, ...path: PropertyKey[]) =>
      context.addIssue({code: 'custom', message, path});
    const problems = shiftProblems(shift);
    if (problems.to) report(problems.to, 'to');
    problems.breaks.forEach((problem, index) => {
      if (problem) report(problem, 'breaks', index);
    });
  });

const weekInput = z
  .array(shiftInput.safeExtend({weekday, followsSalon: z.boolean()}))
  .length(7)
  .refine(days => isDistinct(days.map(day => day.weekday)), because('repeated'))
  .overwrite(days => sortBy(days, ['weekday']));

export const workingHoursInput = z.strictObject({
  hours: weekInput,
  weekB: z
    .strictObject({
      anchorMonday: localDate.transform(mondayOf),
      hours: weekInput,
    })
    .nullable()
    .default(null),
});
