import {z} from 'zod';

import {instant} from './fields';
import {record} from './record';

export const client = record.extend({
  salonId: z.string(),
  fullName: z.string(),
  /** Set where the guess from the full name is wrong. */
  shortName: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Allergies and the like, also shown on her bookings. */
  warning: z.string(),
  preferences: z.string(),
  notes: z.string(),
  smsOptIn: z.boolean(),
  barredOnline: z.boolean(),
  /** Who made the card or has had a booking with her. */
  staffIds: z.array(z.string()),
  /** The dates of her finished bookings, oldest first. */
  visitDates: z.array(z.string()),
  /** The dates of her open bookings, oldest first. */
  bookedDates: z.array(z.string()),
  noShows: z.number(),
  photoCount: z.number(),
  createdAt: instant,
});

export const clientPhoto = z.object({
  id: z.string(),
  clientId: z.string(),
  /** The treatment that it shows. */
  bookingId: z.string().nullable(),
  caption: z.string(),
  /** A small square JPEG in base64. The large copy is the server's to give. */
  thumbnail: z.string(),
  takenAt: instant,
});

export type Client = z.infer<typeof client>;
export type ClientPhoto = z.infer<typeof clientPhoto>;
