import {sortBy} from 'es-toolkit';
import {z} from 'zod';

import {clockTime, isDistinct, localDate, weekday} from '../model/fields';
import {because, type RefusalCode} from '../refusal';
import {MAX_BREAKS, shiftProblems} from '../schedule/shifts';
import {mondayOf} from '../time';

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
