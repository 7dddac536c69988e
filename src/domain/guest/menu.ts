import {pick, sortBy} from 'es-toolkit';

import {linesFor, totalsOf} from '../bookings/lines';
import type {BookingLine} from '../model/booking';
import type {Service} from '../model/service';
import type {Staff} from '../model/staff';
import {refuse} from '../refusal';
import {type Footprint, footprintOf} from '../schedule/footprint';

export type MenuMember = Pick<Staff, 'id' | 'name' | 'color'>;

export type MenuService = Pick<
  Service,
  'id' | 'name' | 'category' | 'priceFrom'
> & {offers: {staffId: string; durationMin: number; priceHuf: number}[]};

/** All that the public learns of a salon's services and members. */
export type Menu = {services: MenuService[]; team: MenuMember[]};

/** A visit on one member's terms. */
export type Offer = {
  member: Staff;
  lines: BookingLine[];
  visit: Footprint;
  priceHuf: number;
};

const isOnline = (service: Service) =>
  service.bookableOnline && !service.archived;

export const offersOnline = (member: Staff, services: readonly Service[]) =>
  member.status === 'active' &&
  member.hasColumn &&
  services.every(each => isOnline(each) && member.serviceIds.includes(each.id));

export const offerOf = (member: Staff, lines: BookingLine[]): Offer => ({
  member,
  lines,
  visit: footprintOf(lines),
  priceHuf: totalsOf(lines).totalPriceHuf,
});

const inTeamOrder = (team: readonly Staff[]) =>
  sortBy(team, ['createdAt', 'id']);

const offersOf = (services: readonly Service[], team: readonly Staff[]) =>
  inTeamOrder(team)
    .filter(member => offersOnline(member, services))
    .map(member => offerOf(member, linesFor(services, member)));

/** The offers of those who do all the services, or why there is none. */
export function offersFor(
  services: readonly Service[],
  team: readonly Staff[],
): Offer[] {
  if (!services.every(isOnline)) refuse('service_not_found');
  const offers = offersOf(services, team);
  return offers.length > 0 ? offers : refuse('nobody_offers');
}

export function menuOf(
  allServices: readonly Service[],
  team: readonly Staff[],
): Menu {
  const services = sortBy(allServices, ['sortOrder']).map(service => ({
    ...pick(service, ['id', 'name', 'category', 'priceFrom']),
    offers: offersOf([service], team).map(({member, visit, priceHuf}) => ({
      staffId: member.id,
      durationMin: visit.durationMin,
      priceHuf,
    })),
  }));
  return {
    services: services.filter(({offers}) => offers.length > 0),
    team: inTeamOrder(team)
      .filter(member => allServices.some(one => offersOnline(member, [one])))
      .map(member => pick(member, ['id', 'name', 'color'])),
  };
}
