import {differenceBy, sortBy, union} from 'es-toolkit';

import {asAlreadyCreated, revised} from '../../../src/domain/model/record';
import type {Service} from '../../../src/domain/model/service';
import type {CheckedInput} from '../../../src/domain/operations';
import {
  MAX_SERVICES,
  type serviceOperations,
} from '../../../src/domain/operations/services';
import {refuse} from '../../../src/domain/refusal';
import {
  type SalonScope,
  type SalonTransaction,
  transact,
} from '../data/salonScope';
import type {Handlers} from '../gate/calls';

function save({tx, data}: SalonTransaction, services: Service[]) {
  for (const service of services)
    tx.set(data.services.doc(service.id), service);
  return {services};
}

/** New services go to the end of the list, and everyone offers them. */
const addServices = (
  scope: SalonScope,
  drafts: readonly CheckedInput<'service.create'>[],
) =>
  transact(scope, async transaction => {
    const {salonId, tx, data, read, now} = transaction;
    const [existing, team] = await Promise.all([
      read.list(data.services),
      read.team(),
    ]);
    const retried = existing.flatMap(service => {
      const draft = drafts.find(({id}) => id === service.id);
      return draft ? asAlreadyCreated(service, draft) : [];
    });
    const added = differenceBy(drafts, retried, ({id}) => id);
    if (added.length === 0) return {services: retried};
    if (existing.length + added.length > MAX_SERVICES) {
      refuse('too_many_services');
    }

    const addedIds = added.map(({id}) => id);
    for (const member of team) {
      const serviceIds = union(member.serviceIds, addedIds);
      tx.set(data.staff.doc(member.id), revised(member, {serviceIds}, now));
    }
    return save(
      transaction,
      added.map((draft, index) => ({
        ...draft,
        salonId,
        sortOrder: existing.length + index,
        archived: false,
        updatedAt: now,
      })),
    );
  });

const changeService = (
  changes: Pick<Service, 'id'> & Partial<Service>,
  scope: SalonScope,
) =>
  transact(scope, async transaction => {
    const services = await transaction.read.services([changes.id]);
    return save(
      transaction,
      services.map(service => revised(service, changes, transaction.now)),
    );
  });

export const serviceHandlers: Handlers<typeof serviceOperations> = {
  'service.create': (input, call) => addServices(call, [input]),
  'service.createMany': ({services}, call) => addServices(call, services),
  'service.update': changeService,
  'service.setArchived': changeService,

  'service.reorder': ({ids}, call) =>
    transact(call, async transaction => {
      const {data, read, now} = transaction;
      const all = sortBy(await read.list(data.services), ['sortOrder']);
      const named = ids.map(
        id => all.find(each => each.id === id) ?? refuse('service_not_found'),
      );
      // Those left out, archived or added meanwhile, keep their order after it.
      const moved = union(named, all).flatMap((service, sortOrder) =>
        service.sortOrder === sortOrder
          ? []
          : [revised(service, {sortOrder}, now)],
      );
      return save(transaction, moved);
    }),
};
