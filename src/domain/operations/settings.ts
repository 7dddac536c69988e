import {z} from 'zod';

import {isDistinct} from '../model/fields';
import {because} from '../refusal';
import {MINUTES_IN_DAY} from '../time';
import {nothing, type StaffOperations} from './operation';

export const MAX_REMINDERS = 3;

const minutesUpTo = (days: number) =>
  z
    .int()
    .min(0)
    .max(days * MINUTES_IN_DAY);

const settingsFields = z.strictObject({
  autoConfirm: z.boolean(),
  reminderOffsetsMin: z
    .array(minutesUpTo(14).min(1))
    .max(MAX_REMINDERS, because('too_many_reminders'))
    .refine(isDistinct, because('repeated')),
  minNoticeMin: minutesUpTo(365),
  horizonDays: z.int().min(1).max(365),
  cancelDeadlineMin: minutesUpTo(14),
  smsAccents: z.boolean(),
});

/** The settings as a whole, which an update of some of them must leave valid. */
export const settingsInput = settingsFields.refine(
  ({minNoticeMin, horizonDays}) => minNoticeMin <= horizonDays * MINUTES_IN_DAY,
  because('notice_beyond_horizon', 'minNoticeMin'),
);

export const settingsOperations = {
  'settings.update': {
    access: 'manageSettings',
    input: settingsFields.partial(),
    result: nothing,
  },
} satisfies StaffOperations;
