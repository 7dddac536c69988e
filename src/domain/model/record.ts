import {isEqual} from 'es-toolkit';
import {z} from 'zod';

import {refuse} from '../refusal';
import type {Instant} from '../salonClock';
import {instant} from './fields';

/** What every record that devices keep a copy of has. */
export const record = z.object({id: z.string(), updatedAt: instant});

/** What a deletion leaves, so that devices hear of it. */
export const tombstone = record.extend({
  deleted: z.literal(true),
  /** On a client's: the members whose listeners have to match it. */
  staffIds: z.array(z.string()).optional(),
  /** On an inbox item's or an absence reason's: likewise. */
  staffId: z.string().optional(),
  /** On a merged card's: the card that took it in. */
  mergedInto: z.string().optional(),
});

export type Versioned = z.infer<typeof record>;
export type Tombstone = z.infer<typeof tombstone>;

export const isLive = <T extends object>(
  stored: T | Tombstone | undefined,
): stored is T => stored !== undefined && !('deleted' in stored);

/** Rises with every write, even within a millisecond or on a slow clock. */
export const nextVersion = (before: Versioned | undefined, now: Instant) =>
  Math.max(now, (before?.updatedAt ?? 0) + 1);

export const revised = <T extends Versioned>(
  before: T,
  changes: NoInfer<Partial<T>>,
  now: Instant,
): T => ({...before, ...changes, updatedAt: nextVersion(before, now)});

export const tombstoneOf = (before: Versioned, now: Instant): Tombstone => ({
  id: before.id,
  deleted: true,
  updatedAt: nextVersion(before, now),
});

/** What a retry gets. A form edited since must not be told that it was saved. */
export const asAlreadyCreated = <T extends Versioned>(
  stored: T,
  asked: NoInfer<Partial<T>>,
): T =>
  isEqual({...stored, ...asked}, stored) ? stored : refuse('already_saved');
