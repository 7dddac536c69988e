import {z} from 'zod';

import {contactInput, emailInput, orBlank, phoneInput} from '../contacts';
import {
  durationMin,
  id,
  isDistinct,
  name,
  newId,
  priceHuf,
} from '../model/fields';
import {permissions, role, type Staff} from '../model/staff';
import {because} from '../refusal';
import {MEMBER_COLORS} from '../team/members';
import {returns, type StaffOperations} from './operation';
import {MAX_SERVICES} from './services';
import {workingHoursInput} from './workingHours';

const givenRole = role.exclude(['owner']);
const aMember = z.strictObject({id});
const newcomer = z.strictObject({
  id: newId,
  name,
  hasColumn: z.boolean().nullish(),
});

/** Null stands for the salon's own price or length. */
export const offerInput = z.strictObject({
  serviceId: id,
  offered: z.boolean().default(true),
  durationMin: durationMin.nullable().default(null),
  priceHuf: priceHuf.nullable().default(null),
});

const offers = z
  .array(offerInput)
  .max(MAX_SERVICES)
  .refine(
    all => isDistinct(all.map(offer => offer.serviceId)),
    because('repeated'),
  );

/** An operation of owners and managers that gives back the member it changed. */
export const memberOperation = <Input extends z.ZodType>(input: Input) =>
  ({access: 'manageTeam', input, result: returns<{member: Staff}>()}) as const;

export const teamOperations = {
  /** Someone new, or with her id a member who has no log-in yet. */
  'staff.invite': memberOperation(
    newcomer.extend({contact: contactInput, role: givenRole}),
  ),
  'staff.resendInvitation': memberOperation(aMember),
  'staff.withdrawInvitation': memberOperation(aMember),
  /** A member with no log-in. */
  'staff.add': memberOperation(newcomer),
  'staff.update': memberOperation(
    aMember.extend({
      name: name.optional(),
      phone: orBlank(phoneInput).optional(),
      email: orBlank(emailInput).optional(),
      color: z.literal(MEMBER_COLORS).optional(),
      hasColumn: z.boolean().optional(),
    }),
  ),
  'staff.setAccess': memberOperation(
    aMember.extend({
      role: givenRole.optional(),
      permissions: z.strictObject(permissions.shape).partial().optional(),
    }),
  ),
  'staff.setServices': memberOperation(aMember.extend({offers})),
  'staff.setHours': memberOperation(workingHoursInput.extend({id})),
  'staff.remove': memberOperation(aMember),
} satisfies StaffOperations;
