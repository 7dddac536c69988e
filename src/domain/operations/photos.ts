import {z} from 'zod';

import {MAX_PHOTO_BYTES} from '../clients/photoLimits';
import type {ClientPhoto} from '../model/client';
import {id, line, newId} from '../model/fields';
import {because} from '../refusal';
import {nothing, returns, type StaffOperations} from './operation';

const MAX_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;

const onCard = z.strictObject({clientId: id, id});

export const photoDetails = z.strictObject({
  caption: line(200),
  bookingId: id.nullable(),
});

export const photoOperations = {
  /** Reached only through the `uploadPhoto` function. */
  'photo.add': {
    access: 'work',
    input: onCard.extend({
      ...photoDetails.partial().shape,
      id: newId,
      base64: z.string().max(MAX_BASE64_LENGTH, because('photo_too_large')),
    }),
    result: returns<{photo: ClientPhoto}>(),
  },
  'photo.get': {
    access: 'work',
    input: onCard,
    result: returns<{base64: string}>(),
  },
  'photo.update': {
    access: 'work',
    input: onCard.extend({...photoDetails.shape, seen: photoDetails}),
    result: returns<{photo: ClientPhoto}>(),
  },
  'photo.delete': {access: 'work', input: onCard, result: nothing},
} satisfies StaffOperations;
