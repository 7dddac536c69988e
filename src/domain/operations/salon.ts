import {z} from 'zod';

import {orBlank, phoneInput} from '../contacts';
import {line, name, paragraph} from '../model/fields';
import {salonType} from '../model/salon';
import {markedStep} from '../setup/checklist';
import {slugInput} from '../slug';
import {openingHoursInput} from './openingHours';
import {nothing, returns, type StaffOperations} from './operation';

const basics = z.strictObject({name, type: salonType, city: name});
const slugChoice = z.strictObject({slug: slugInput});

export const salonOperations = {
  'salon.create': {
    access: 'account',
    input: basics.extend({
      slug: slugInput,
      ownerName: name,
      hours: openingHoursInput,
    }),
    result: returns<{salonId: string; staffId: string}>(),
  },
  'salon.checkSlug': {
    access: 'account',
    input: slugChoice,
    result: returns<{available: boolean}>(),
  },
  'salon.update': {
    access: 'manageSettings',
    input: basics.extend({
      address: line(120),
      phone: orBlank(phoneInput),
      houseRules: paragraph(1000),
    }),
    result: nothing,
  },
  'salon.setHours': {
    access: 'manageSettings',
    input: z.strictObject({hours: openingHoursInput}),
    result: nothing,
  },
  'salon.setSlug': {
    access: 'manageSettings',
    input: slugChoice,
    result: nothing,
  },
  'salon.markSetup': {
    access: 'manageSettings',
    input: z.strictObject({step: markedStep}),
    result: nothing,
  },
} satisfies StaffOperations;
