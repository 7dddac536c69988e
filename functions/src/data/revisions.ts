import {randomUUID} from 'node:crypto';

import type {SalonData} from './collections';
import type {Revision} from './documents';

/** A part of a salon that instances may remember, with a revision of its own. */
export type Topic = keyof SalonData['revisions'];

/** By the name of a collection. */
export const TOPICS: Partial<Record<string, Topic>> = {
  staff: 'setup',
  services: 'setup',
  exceptionDays: 'setup',
  absences: 'setup',
  monthSheets: 'diary',
} satisfies Partial<Record<keyof SalonData, Topic>>;

/** Drawn, not counted, so that none comes round again after a restore. */
export const newRevision = (): Revision => ({stamp: randomUUID()});

/** Makes every instance read afresh what was written past the server. */
export async function renewRevisions({revisions}: SalonData) {
  for (const ref of Object.values(revisions)) await ref.set(newRevision());
}
