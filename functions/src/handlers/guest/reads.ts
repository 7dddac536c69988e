import {menuOf, type Offer, offersFor} from '../../../../src/domain/guest/menu';
import {occupancyOf} from '../../../../src/domain/schedule/occupancy';
import {
  guestWindow,
  type SlotSearch,
} from '../../../../src/domain/schedule/slots';
import type {DateRange} from '../../../../src/domain/time';
import {sheetsCovering} from '../../data/monthSheets';
import type {SalonScope} from '../../data/salonScope';
import {unpackHolds} from '../../data/sheetFormat';

type Visit = {serviceIds: readonly string[]; staffId?: string | null};

export async function readMenu({data, read}: SalonScope) {
  const [services, team] = await Promise.all([
    read.list(data.services.where('archived', '==', false)),
    read.team(),
  ]);
  return menuOf(services, team);
}

export const readVisit = ({read}: SalonScope, {serviceIds, staffId}: Visit) =>
  Promise.all([
    read.salon(),
    read.services(serviceIds),
    staffId ? Promise.all([read.member(staffId)]) : read.team(),
  ]);

export async function readOffers(scope: SalonScope, visit: Visit) {
  const [salon, services, team] = await readVisit(scope, visit);
  return {salon, services, offers: offersFor(services, team)};
}

/** `movingId` names a booking that is not in its own way. */
export async function readSearch(
  scope: SalonScope,
  offers: readonly Offer[],
  asked: DateRange,
  movingId?: string,
): Promise<SlotSearch<Offer>> {
  const {context, read} = scope;
  const {settings} = await read.salon();
  const window = guestWindow(settings, context.clock(), asked);
  const range = {from: window.earliest.date, to: window.lastDate};
  const staffIds = offers.map(({member}) => member.id);
  const [sheets, schedule] = await Promise.all([
    sheetsCovering(scope, staffIds, range),
    read.schedule(range, staffIds),
  ]);
  const holds = sheets.flatMap(unpackHolds);
  const occupancy = occupancyOf(holds, movingId ? [movingId] : []);
  return {candidates: offers, schedule, occupancy, window};
}
