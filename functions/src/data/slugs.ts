import {refuse} from '../../../src/domain/refusal';
import {RESERVED_SLUGS} from '../../../src/domain/slug';
import type {Context} from '../context';
import {rootData} from './collections';
import type {Slug} from './documents';
import {salonScope, type SalonTransaction} from './salonScope';

const slugRef = ({db}: Context, slug: string) => rootData(db).slugs.doc(slug);

const isFreeFor = (slug: string, holder?: Slug, salonId?: string) =>
  !RESERVED_SLUGS.includes(slug) && (!holder || holder.salonId === salonId);

/** The salon that has, or once had, this address. */
export async function scopeOfSlug(context: Context, slug: string) {
  const holder = (await slugRef(context, slug).get()).data();
  return salonScope(context, holder?.salonId ?? refuse('salon_not_found'));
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
