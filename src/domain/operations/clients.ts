import {z} from 'zod';

import {emailInput, orBlank, phoneInput} from '../contacts';
import type {Client} from '../model/client';
import {line, name, newId, paragraph} from '../model/fields';
import {returns, type StaffOperations} from './operation';

const cardFields = z.strictObject({
  fullName: name,
  shortName: orBlank(line(30)),
  phone: orBlank(phoneInput),
  email: orBlank(emailInput),
  warning: line(200),
  preferences: paragraph(2000),
  notes: paragraph(10_000),
  smsOptIn: z.boolean(),
});

export const clientOperations = {
  'client.create': {
    access: 'work',
    input: cardFields.partial().extend({id: newId, fullName: name}),
    result: returns<{client: Client}>(),
  },
} satisfies StaffOperations;
