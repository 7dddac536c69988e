import {differenceBy, sortBy, union} from 'es-toolkit';

import {revised} from '../../../src/domain/model/record';
import type {Service} from '../../../src/domain/model/service';
import type {CheckedInput} from '../../../src/domain/operations';
import {
  MAX_SERVICES,
  type serviceOperations,
} from '../../../src/domain/operations/services';
import {refuse} from '../../../src/domain/refusal';
import {type SalonScope, transact} from '../data/salonScope';
import type {Handlers} from '../gate/calls';

/** New services go to the end of the list, and everyone offers them. */
const addServices = (
  scope: SalonScope,
  drafts: readonly CheckedInput<'service.create'>[],
) =>
  transact(scope, async ({salonId, tx, data, read, now}) => {
    const [existing, team] = await Promise.all([
      read.list(data.services),
      read.team(),
    ]);
    const added = differenceBy(drafts, existing, ({id}) => id);
    if (added.length === 0) return;
    if (existing.length + added.length > MAX_SERVICES) {
      refuse('too_many_services');
    }

    added.forEach((draft, index) => {
      tx.create(data.services.doc(draft.id), {
        ...draft,
        salonId,
        sortOrder: existing.length + index,
        archived: false,
        updatedAt: now,
      });
    });
    const addedIds = added.map(({id}) => id);
    for (const member of team) {
      const serviceIds = union(member.serviceIds, addedIds);
      tx.set(data.staff.doc(member.id), revised(member, {serviceIds}, now));
    }
  });

const changeService = (
  changes: Pick<Service, 'id'> & Partial<Service>,
  scope: SalonScope,
) =>
  transact(scope, async ({tx, data, read, now}) => {
    const ref = data.services.doc(changes.id);
    const service = await read.get(ref, 'service_not_found');
    tx.set(ref, revised(service, changes, now));
  });

export const serviceHandlers: Handlers<typeof serviceOperations> = {
  'service.create': (input, call) => addServices(call, [input]),
  'service.createMany': ({services}, call) => addServices(call, services),
  'service.update': changeService,
  'service.setArchived': changeService,

  'service.reorder': ({ids}, call) =>
    transact(call, async ({tx, data, read, now}) => {
      const all = sortBy(await read.list(data.services), ['sortOrder']);
      const named = ids.map(
        id => all.find(each => each.id === id) ?? refuse('service_not_found'),
      );
      // Those left out, archived or added meanwhile, keep their order after it.
      union(named, all).forEach((service, sortOrder) => {
        if (service.sortOrder === sortOrder) return;
        tx.set(
          data.services.doc(service.id),
          revised(service, {sortOrder}, now),
        );
      });
    }),
};
