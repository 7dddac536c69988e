import {z} from 'zod';

import {clockTime, instant, localDate, weekday} from './fields';
import {record} from './record';

export const role = z.enum(['owner', 'manager', 'staff']);

export const permissions = z.object({
  seeAllBookings: z.boolean(),
  manageClients: z.boolean(),
  viewRevenue: z.boolean(),
  manageSettings: z.boolean(),
});

const shift = z.object({
  isWorking: z.boolean(),
  from: clockTime,
  to: clockTime,
  breaks: z.array(z.object({from: clockTime, to: clockTime})),
});

/** While `followsSalon` is set, only the breaks are the member's own. */
const workingHours = shift.extend({weekday, followsSalon: z.boolean()});

export const staff = record.extend({
  salonId: z.string(),
  /** Null until an invitation is used, and for a member with no log-in. */
  userId: z.string().nullable(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  role,
  status: z.enum(['invited', 'active', 'removed']),
  invitationExpiresAt: instant.nullable(),
  permissions,
  /** A place in the theme's list of member colours, which wraps round. */
  color: z.number(),
  /** False for a receptionist, who takes no bookings. */
  hasColumn: z.boolean(),
  serviceIds: z.array(z.string()),
  /** Null stands for the salon's own price or length. */
  ownTerms: z.array(
    z.object({
      serviceId: z.string(),
      durationMin: z.number().nullable(),
      priceHuf: z.number().nullable(),
    }),
  ),
  hours: z.array(workingHours),
  /** `anchorMonday` starts an A week, which keeps `hours`. */
  weekB: z
    .object({anchorMonday: localDate, hours: z.array(workingHours)})
    .nullable(),
  dayChanges: z.array(shift.extend({date: localDate})),
  /** Rises when something leaves the member's view: devices fetch afresh. */
  viewVersion: z.number(),
  createdAt: instant,
});

/** Where an account works, as its token's claims say it. */
export const membership = z.object({salonId: z.string(), staffId: z.string()});

export type Membership = z.infer<typeof membership>;
export type Role = z.infer<typeof role>;
export type Permissions = z.infer<typeof permissions>;
export type WorkingHours = z.infer<typeof workingHours>;
export type Staff = z.infer<typeof staff>;
