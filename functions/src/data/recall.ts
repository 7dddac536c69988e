import {LRUCache} from 'lru-cache';

import {MINUTE_MS} from '../../../src/domain/time';
import type {Revision} from './documents';
import type {Topic} from './revisions';
import type {SalonScope} from './salonScope';

type Memory = Revision & {value: unknown};

/** Something read, and how many records went into it. */
type Loaded<T> = {value: T; records: number};

/** Bounds the harm of a write that renews no revision, as from the console. */
const ttl = 15 * MINUTE_MS;

/** Shared by all salons, and sized in records. Each is about 10 MB when full. */
const memories: Record<Topic, LRUCache<string, Memory>> = {
  setup: new LRUCache({maxSize: 5000, ttl}),
  diary: new LRUCache({maxSize: 50_000, max: 1000, ttl}),
};

/**
 * What `load` would read, from this instance's memory if the topic's revision
 * is still the one that it was read under. So it is never out of date. The
 * revision is read first: a change in between only costs another load.
 */
export async function recall<T>(
  {salonId, data, read}: SalonScope,
  topic: Topic,
  subject: readonly string[],
  load: () => Promise<Loaded<T>>,
): Promise<T> {
  const revision = await read.stored(data.revisions[topic]);
  if (!revision) return (await load()).value;

  const key = [salonId, ...subject].join('/');
  const memory = memories[topic].get(key);
  if (memory?.stamp === revision.stamp) return memory.value as T;
  const {value, records} = await load();
  memories[topic].set(key, {...revision, value}, {size: 1 + records});
  return value;
}
