import {z} from 'zod';

import {because} from './refusal';
import {plainWords} from './text';

const MAX_LENGTH = 40;

/** Paths that the site serves beside the salons' pages. */
export const RESERVED_SLUGS = ['api', 'app', 'assets', 'adatkezeles'];

export const slugInput = z
  .string()
  .max(MAX_LENGTH, because('invalid_slug'))
  .trim()
  .toLowerCase()
  .min(3, because('invalid_slug'))
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, because('invalid_slug'));

export const proposeSlug = (salonName: string) =>
  plainWords(salonName)
    .filter(word => /^[a-z0-9]+$/.test(word))
    .join('-')
    .slice(0, MAX_LENGTH)
    .replace(/-$/, '');
