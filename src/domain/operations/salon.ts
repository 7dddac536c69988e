import {z} from 'zod';

import {name} from '../model/fields';
import {salonType} from '../model/salon';
import {slugInput} from '../slug';
import {openingHoursInput} from './openingHours';
import {returns, type StaffOperations} from './operation';

export const salonOperations = {
  'salon.create': {
    access: 'account',
    input: z.strictObject({
      name,
      type: salonType,
      city: name,
      slug: slugInput,
      ownerName: name,
      hours: openingHoursInput,
    }),
    result: returns<{salonId: string; staffId: string}>(),
  },
  'salon.checkSlug': {
    access: 'account',
    input: z.strictObject({slug: slugInput}),
    result: returns<{available: boolean}>(),
  },
} satisfies StaffOperations;
