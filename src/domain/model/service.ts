import {z} from 'zod';

import {record} from './record';

/** What a booking copies from a service, so that later edits leave it alone. */
export const serviceTerms = z.object({
  durationMin: z.number(),
  priceHuf: z.number(),
  /** The member is free for `gapMin` from this far into the service. */
  gapStartMin: z.number(),
  gapMin: z.number(),
  /** Keeps the member busy after the guest has left. */
  cleanupMin: z.number(),
});

export const service = record.extend({
  ...serviceTerms.shape,
  salonId: z.string(),
  name: z.string(),
  category: z.string(),
  /** The price is the least it can come to. */
  priceFrom: z.boolean(),
  bookableOnline: z.boolean(),
  sortOrder: z.number(),
  archived: z.boolean(),
});

export type ServiceTerms = z.infer<typeof serviceTerms>;
export type Service = z.infer<typeof service>;
