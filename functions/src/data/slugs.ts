import {LRUCache} from 'lru-cache';

import {refuse} from '../../../src/domain/refusal';
import {RESERVED_SLUGS} from '../../../src/domain/slug';
import type {Context} from '../context';
import {rootData} from './collections';
import type {Slug} from './documents';
import {type SalonScope, salonScope, type SalonTransaction} from './salonScope';

/** By address, the salon that this instance last found there. */
const lastHolders = new LRUCache<string, Slug>({max: 5000});

const slugRef = ({db}: Context, slug: string) => rootData(db).slugs.doc(slug);

const isFreeFor = (slug: string, holder?: Slug, salonId?: string) =>
  !RESERVED_SLUGS.includes(slug) && (!holder || holder.salonId === salonId);

/** The salon that has, or once had, this address. */
export async function scopeOfSlug(context: Context, slug: string) {
  const holder = (await slugRef(context, slug).get()).data();
  lastHolders.set(slug, holder);
  return salonScope(context, holder?.salonId ?? refuse('salon_not_found'));
}

/**
 * Works in the salon at this address, mostly without looking it up. An address
 * changes hands only once its salon is gone, so `work` has to read the salon's
 * own document, and a failure is the time to look again.
 */
export async function atSlug<T>(
  context: Context,
  slug: string,
  work: (scope: SalonScope) => Promise<T>,
) {
  const last = lastHolders.get(slug);
  if (!last) return work(await scopeOfSlug(context, slug));
  try {
    return await work(salonScope(context, last.salonId));
  } catch (error) {
    const scope = await scopeOfSlug(context, slug);
    if (scope.salonId === last.salonId) throw error;
    return work(scope);
  }
}

export async function isSlugFree(
  context: Context,
  slug: string,
  salonId?: string,
) {
  return isFreeFor(slug, (await slugRef(context, slug).get()).data(), salonId);
}

/** Reads and then writes, so it comes after the transaction's other reads. */
export async function claimSlug(
  {context, salonId, read, tx}: SalonTransaction,
  slug: string,
) {
  const ref = slugRef(context, slug);
  if (!isFreeFor(slug, await read.find(ref), salonId)) {
    refuse('slug_taken', {field: 'slug'});
  }
  tx.set(ref, {salonId});
}
