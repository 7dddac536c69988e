import {z} from 'zod';

import {contactInput} from '../contacts';
import {name, newId} from '../model/fields';
import {role} from '../model/staff';
import {nothing, type StaffOperations} from './operation';

export const teamOperations = {
  'staff.invite': {
    access: 'manageTeam',
    input: z.strictObject({
      id: newId,
      name,
      contact: contactInput,
      role: role.exclude(['owner']),
    }),
    result: nothing,
  },
} satisfies StaffOperations;
