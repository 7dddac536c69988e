import {isEqual} from 'es-toolkit';

import {revised} from '../../../../src/domain/model/record';
import type {salonOperations} from '../../../../src/domain/operations/salon';
import {refuse} from '../../../../src/domain/refusal';
import {withMark} from '../../../../src/domain/setup/checklist';
import {rotaFollowing} from '../../../../src/domain/setup/openingWeek';
import {changeSalon} from '../../data/changeSalon';
import {rootData} from '../../data/collections';
import {claimSlug, isSlugFree} from '../../data/slugs';
import type {Handlers} from '../../gate/calls';
import {createSalon} from './create';

/** The present address and the earlier ones, whose links must keep working. */
const MAX_SLUGS = 10;

export const salonHandlers: Handlers<typeof salonOperations> = {
  'salon.create': createSalon,

  'salon.checkSlug': async ({slug}, {context, account}) => ({
    available: await isSlugFree(context, slug, account.membership?.salonId),
  }),

  'salon.update': (profile, call) => changeSalon(call, () => profile),

  'salon.markSetup': ({step}, call) =>
    changeSalon(call, salon => withMark(salon, step)),

  'salon.setHours': ({hours}, call) =>
    changeSalon(call, async (_, {tx, data, read, now}) => {
      for (const member of await read.team()) {
        const rota = rotaFollowing(member, hours);
        if (isEqual({...member, ...rota}, member)) continue;
        tx.set(data.staff.doc(member.id), revised(member, rota, now));
      }
      return {hours};
    }),

  'salon.setSlug': ({slug}, call) =>
    changeSalon(call, async ({id}, transaction) => {
      const {slugs} = rootData(call.context.db);
      const held = await transaction.read.refs(
        slugs.where('salonId', '==', id),
      );
      if (held.filter(ref => ref.id !== slug).length >= MAX_SLUGS) {
        refuse('too_many_slugs', {field: 'slug'});
      }
      await claimSlug(transaction, slug);
      return {slug};
    }),
};
