import type {overviewOperations} from '../../../src/domain/operations/overview';
import {periodBefore} from '../../../src/domain/overview/periods';
import {overviewOf} from '../../../src/domain/overview/summary';
import {can} from '../../../src/domain/permissions';
import {toLocal} from '../../../src/domain/salonClock';
import {type DateRange, monthOf} from '../../../src/domain/time';
import {sheetsCovering} from '../data/monthSheets';
import type {SalonScope} from '../data/salonScope';
import {recallSchedule, recallTeam} from '../data/setup';
import {unpackEntries} from '../data/sheetFormat';
import type {Handlers} from '../gate/calls';

/** Asked for by month, which also finds those of former members. */
const everyonesSheets = ({data, read}: SalonScope, {from, to}: DateRange) =>
  read.list(
    data.monthSheets
      .where('month', '>=', monthOf(from))
      .where('month', '<=', monthOf(to)),
  );

export const overviewHandlers: Handlers<typeof overviewOperations> = {
  async 'overview.get'(range, call) {
    const {context, member} = call;
    const seesAll = can(member, 'seeAllBookings');
    const dates = {from: periodBefore(range).from, to: range.to};
    const [sheets, team, schedule] = await Promise.all([
      seesAll
        ? everyonesSheets(call, dates)
        : sheetsCovering(call, [member.id], dates),
      seesAll ? recallTeam(call) : Promise.resolve([member]),
      recallSchedule(call, range, seesAll ? [] : [member.id]),
    ]);
    const entries = sheets.flatMap(unpackEntries);
    return overviewOf(
      {entries, team, schedule},
      range,
      toLocal(context.clock()),
    );
  },
};
