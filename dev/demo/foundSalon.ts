import {omit} from 'es-toolkit';

import type {Instant} from '../../src/domain/salonClock';
import {signIn} from './actors';
import {
  colleagues,
  type DemoMember,
  owner,
  profile,
  salon,
  services,
  team,
} from './salon';

/** The owner's first evening: her salon, its services and her team. */
export async function foundSalon(at: Instant) {
  const asNewcomer = await signIn(at, owner.contact);
  const {staffId} = await asNewcomer(at, 'salon.create', salon);
  const idOf = (member: DemoMember) => ('id' in member ? member.id : staffId);

  const asOwner = await signIn(at, owner.contact);
  await asOwner(at, 'salon.update', profile);
  await asOwner(at, 'service.createMany', {
    services: services.map(service => omit(service, ['formulas'])),
  });
  // One after another, since the calendar's columns go by who came first.
  for (const [index, colleague] of colleagues.entries()) {
    await asOwner(at + index + 1, 'staff.invite', omit(colleague, ['visits']));
  }
  for (const member of team) {
    const hers = new Set<string>(member.visits.flat());
    const offers = services.map(({id}) => ({
      serviceId: id,
      offered: hers.has(id),
    }));
    await asOwner(at, 'staff.setServices', {id: idOf(member), offers});
  }
  for (const step of ['link', 'rules'] as const) {
    await asOwner(at, 'salon.markSetup', {step});
  }
  return {asOwner, idOf};
}
