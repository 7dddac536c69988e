import {z} from 'zod';

import {SALON_TIME_ZONE} from '../salonClock';
import {MINUTES_IN_DAY} from '../time';
import {clockTime, instant, weekday} from './fields';
import {record} from './record';

/** The shape of everything stored under a salon. */
export const FORMAT_VERSION = 1;

export const salonType = z.enum([
  'hair',
  'nails',
  'beauty',
  'massage',
  'salon',
]);

const openingHours = z.object({
  weekday,
  isOpen: z.boolean(),
  from: clockTime,
  to: clockTime,
});

const bookingSettings = z.object({
  autoConfirm: z.boolean(),
  reminderOffsetsMin: z.array(z.number()),
  minNoticeMin: z.number(),
  horizonDays: z.number(),
  /** Until how long before the start a guest may move or cancel. */
  cancelDeadlineMin: z.number(),
  /** Whether texts keep every accent, at about twice the cost. */
  smsAccents: z.boolean(),
});

export const salon = record.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  name: z.string(),
  type: salonType,
  city: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  houseRules: z.string(),
  slug: z.string(),
  timezone: z.literal(SALON_TIME_ZONE),
  currency: z.literal('HUF'),
  hours: z.array(openingHours),
  settings: bookingSettings,
  /** Steps of the set-up checklist that leave no other trace. */
  setupSteps: z.array(z.string()),
  createdAt: instant,
});

export type SalonType = z.infer<typeof salonType>;
export type OpeningHours = z.infer<typeof openingHours>;
export type BookingSettings = z.infer<typeof bookingSettings>;
export type Salon = z.infer<typeof salon>;

export const DEFAULT_SETTINGS: BookingSettings = {
  autoConfirm: true,
  reminderOffsetsMin: [MINUTES_IN_DAY],
  minNoticeMin: 120,
  horizonDays: 60,
  cancelDeadlineMin: MINUTES_IN_DAY,
  smsAccents: false,
};
