import {z} from 'zod';

import {clockTime, isDistinct, weekday} from '../model/fields';
import type {OpeningHours} from '../model/salon';
import {because} from '../refusal';

export const USUAL_TIMES = {from: '09:00', to: '18:00'};

/** Monday to Friday, 9 to 18. */
export const USUAL_OPENING_HOURS: OpeningHours[] = Array.from(
  {length: 7},
  (_, day) => ({weekday: day, isOpen: day >= 1 && day <= 5, ...USUAL_TIMES}),
);

export const openingDayInput = z
  .strictObject({
    weekday,
    isOpen: z.boolean(),
    from: clockTime.default(USUAL_TIMES.from),
    to: clockTime.default(USUAL_TIMES.to),
  })
  .refine(
    day => !day.isOpen || day.from < day.to,
    because('ends_before_start', 'to'),
  );

/** A weekday that is left out is closed. */
export const openingHoursInput = z
  .array(openingDayInput)
  .max(7)
  .refine(days => isDistinct(days.map(day => day.weekday)), because('repeated'))
  .transform(days =>
    USUAL_OPENING_HOURS.map(
      usual =>
        days.find(day => day.weekday === usual.weekday) ?? {
          ...usual,
          isOpen: false,
        },
    ),
  );
