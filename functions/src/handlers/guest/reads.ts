import {menuOf, type Offer} from '../../../../src/domain/guest/menu';
import {
  guestWindow,
  type SlotSearch,
} from '../../../../src/domain/schedule/slots';
import type {DateRange} from '../../../../src/domain/time';
import {readOccupancy} from '../../data/monthSheets';
import type {SalonScope} from '../../data/salonScope';
import {recallSchedule, recallServices, recallTeam} from '../../data/setup';

type Visit = {serviceIds: readonly string[]; staffId?: string | null};

export async function readMenu(scope: SalonScope) {
  const [services, team] = await Promise.all([
    recallServices(scope),
    recallTeam(scope),
    scope.read.salon(),
  ]);
  return menuOf(services, team);
}

export async function readVisit(
  scope: SalonScope,
  {serviceIds, staffId}: Visit,
) {
  const {data, read} = scope;
  read.ahead([data.revisions.setup]);
  const [salon, services, team] = await Promise.all([
    read.salon(),
    read.services(serviceIds),
    staffId ? Promise.all([read.member(staffId)]) : recallTeam(scope),
  ]);
  return {salon, services, team};
}

export type VisitRecords = Awaited<ReturnType<typeof readVisit>>;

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
  const [occupancy, schedule] = await Promise.all([
    readOccupancy(scope, staffIds, range, movingId ? [movingId] : []),
    recallSchedule(scope, range, staffIds),
  ]);
  return {candidates: offers, schedule, occupancy, window};
}
