import {z} from 'zod';

import {
  durationMin,
  id,
  isDistinct,
  line,
  name,
  newId,
  priceHuf,
} from '../model/fields';
import type {Service} from '../model/service';
import {because} from '../refusal';
import {hasGap} from '../schedule/footprint';
import {returns, type StaffOperations} from './operation';

export const MAX_SERVICES = 200;
export const MAX_EXTRA_MIN = 240;

/** A third of the service, in whole fives: for the gap, and the work before it. */
export const proposeGap = (totalMin: number) => Math.floor(totalMin / 15) * 5;

const extraMinutes = z.int().min(0).max(MAX_EXTRA_MIN).default(0);

export const serviceInput = z
  .strictObject({
    id: newId,
    name,
    durationMin,
    priceHuf,
    category: line(40).default(''),
    priceFrom: z.boolean().default(false),
    bookableOnline: z.boolean().default(true),
    gapStartMin: extraMinutes,
    gapMin: extraMinutes,
    cleanupMin: extraMinutes,
  })
  .refine(
    service => service.gapMin === 0 || hasGap(service),
    because('gap_outside_service', 'gapMin'),
  );

const changed = returns<{services: Service[]}>();

export const serviceOperations = {
  'service.create': {
    access: 'manageSettings',
    input: serviceInput,
    result: changed,
  },
  'service.createMany': {
    access: 'manageSettings',
    input: z.strictObject({
      services: z
        .array(serviceInput)
        .min(1)
        .max(50)
        .refine(all => isDistinct(all.map(one => one.id)), because('repeated')),
    }),
    result: changed,
  },
  'service.update': {
    access: 'manageSettings',
    input: serviceInput,
    result: changed,
  },
  'service.setArchived': {
    access: 'manageSettings',
    input: z.strictObject({id, archived: z.boolean()}),
    result: changed,
  },
  'service.reorder': {
    access: 'manageSettings',
    input: z.strictObject({
      ids: z
        .array(id)
        .max(MAX_SERVICES)
        .refine(isDistinct, because('repeated')),
    }),
    result: changed,
  },
} satisfies StaffOperations;
