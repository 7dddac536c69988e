import {pick, sortBy, sumBy} from 'es-toolkit';
import {unpackEntries} from '../../../functions/src/data/sheetFormat';
import {sheetEntryOf} from '../../../src/domain/bookings/sheetEntry';
import {instantOf, isOpen, REMINDERS_MIN, SERVICES, shifted} from './model';

const NEWS_WHILE = {
  pending: ['unconfirm'],
  confirmed: ['confirm', 'move', 'reassign'],
  cancelled: ['cancel'],
  declined: ['decline'],
};
const SHARED_FIELDS = [
  'id',
  'staffId',
  'clientId',
  'date',
  'time',
  'status',
  'source',
  'payment',
];

const byId = records => sortBy(records, ['id']);
const having = (records, field, ...values) =>
  records.filter(each => values.includes(each[field]));
const counted = bookings =>
  having(bookings, 'status', 'confirmed', 'arrived', 'in_progress', 'done');
const priceOf = lines => sumBy(lines, line => line.priceHuf);
const paidLines = bookings =>
  having(bookings, 'status', 'done').flatMap(({lines}) => lines);
const revenueOf = bookings => priceOf(paidLines(bookings));
const totalsOf = bookings => ({
  bookingCount: counted(bookings).length,
  revenueHuf: revenueOf(bookings),
  noShows: having(bookings, 'status', 'no_show').length,
});

function checkBookings({model}, stored) {
  const found = stored.map(booking => ({
    ...pick(booking, [...SHARED_FIELDS, 'totalPriceHuf']),
    start: Date.parse(booking.start),
  }));
  const expected = model.all().map(booking => ({
    ...pick(booking, SHARED_FIELDS),
    totalPriceHuf: priceOf(booking.lines),
    start: instantOf(booking),
  }));
  expect(byId(found)).toEqual(byId(expected));
}

function checkSheets(stored, sheets) {
  const standing = stored.filter(
    ({status}) => !['cancelled', 'declined'].includes(status),
  );
  expect(byId(sheets.flatMap(unpackEntries))).toEqual(
    byId(standing.map(sheetEntryOf)),
  );
}

function checkCards({model, clientIds}, cards) {
  const datesOf = bookings => bookings.map(({date}) => date).sort();
  const expected = clientIds.map(id => {
    const own = having(model.all(), 'clientId', id);
    return {
      id,
      visitDates: datesOf(having(own, 'status', 'done')),
      bookedDates: datesOf(own.filter(isOpen)),
      noShows: totalsOf(own).noShows,
      staffIds: expect.arrayContaining(own.map(({staffId}) => staffId)),
    };
  });
  expect(byId(cards.filter(card => !card.deleted))).toMatchObject(
    byId(expected),
  );
}

function checkQueue({model, now, steps}, messages) {
  const queued = having(having(messages, 'status', 'queued'), 'channel', 'sms');
  for (const booking of model.all()) {
    const {id, status} = booking;
    const getsTexts = booking.clientId && booking.source !== 'walkin';
    const own = having(queued, 'bookingId', id);
    const reminders = having(own, 'kind', 'reminder').map(({dueAt}) => dueAt);
    const news = own.map(({kind}) => kind).filter(kind => kind !== 'reminder');
    const trueNews = (getsTexts && NEWS_WHILE[status]) || [];
    const isExpected =
      getsTexts &&
      status === 'confirmed' &&
      instantOf(booking) > instantOf(now);
    if (isExpected && id === `b${steps}`) expect(news).toEqual(['confirm']);
    expect({id, reminders: reminders.sort(), news}).toEqual({
      id,
      reminders: REMINDERS_MIN.map(
        min => instantOf(booking) - min * 60_000,
      ).filter(dueAt => isExpected && dueAt > instantOf(now)),
      news: news.filter(kind => trueNews.includes(kind)).slice(0, 1),
    });
  }
}

function checkOverview({model, staffIds, now}, overview) {
  const {from, to} = overview;
  const all = model.all().filter(({date}) => from <= date && date <= to);
  const coming = counted(all).filter(
    each => isOpen(each) && each.date >= now.date,
  );
  expect(overview).toMatchObject({
    ...totalsOf(all),
    onlineCount: counted(having(all, 'source', 'online')).length,
    coming: {
      count: coming.length,
      amountHuf: priceOf(coming.flatMap(({lines}) => lines)),
    },
    days: overview.days.map(({date}) => totalsOf(having(all, 'date', date))),
  });

  const splits = [
    [overview.members, 'staffId', staffIds],
    [overview.payments, 'payment', ['cash', 'card', 'transfer', null]],
  ];
  for (const [rows, field, values] of splits) {
    expect(
      values.map(value => having(rows, field, value)[0]?.amountHuf ?? 0),
    ).toEqual(values.map(value => revenueOf(having(all, field, value))));
  }

  const bookedLines = counted(all).flatMap(({lines}) => lines);
  const services = byId(SERVICES).map(({id}) => ({
    serviceId: id,
    bookingCount: having(bookedLines, 'serviceId', id).length,
    revenueHuf: priceOf(having(paidLines(all), 'serviceId', id)),
  }));
  expect(sortBy(overview.topServices, ['serviceId'])).toEqual(
    services.filter(({bookingCount}) => bookingCount > 0),
  );
}

/** Holds all that is stored, and the overview of some dates, against the model. */
export async function checkEverything(world, {index, other}) {
  const {salon, now} = world;
  const from = shifted(now.date, (index % 9) - 6);
  const [overview, bookings, sheets, cards, messages] = await Promise.all([
    salon.owner.call('overview.get', {from, to: shifted(from, other % 30)}),
    ...['bookings', 'monthSheets', 'clients', 'notifications'].map(
      salon.stored,
    ),
  ]);
  world.versions = new Map(bookings.map(({id, updatedAt}) => [id, updatedAt]));
  checkBookings(world, bookings);
  checkSheets(bookings, sheets);
  checkCards(world, cards);
  checkQueue(world, messages);
  checkOverview(world, overview);
}
