import {FieldValue} from 'firebase-admin/firestore';

import {refuse} from '../../../src/domain/refusal';
import type {Context} from '../context';
import {keyedDigest} from '../digest';
import {rootData} from './collections';

type Limit = {key: readonly unknown[]; max: number; windowMs: number};

/**
 * Counts an attempt, and refuses it past the limit. Counting before reading
 * needs no lock, and a race can only make it stricter.
 */
export async function throttle(context: Context, {key, max, windowMs}: Limit) {
  const window = Math.floor(context.clock() / windowMs);
  const counter = rootData(context.db).limits.doc(
    keyedDigest(context, key, windowMs, window),
  );
  await counter.set(
    {count: FieldValue.increment(1), purgeAt: (window + 1) * windowMs},
    {merge: true},
  );
  const count = (await counter.get()).data()?.count ?? 1;
  if (count > max) refuse('rate_limited');
}
