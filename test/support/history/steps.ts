import fc from 'fast-check';
import {verifiedGuest} from '../guest';
import {instantOf, linesOf, nextStatuses, SERVICES, shifted} from './model';

/** Few, so that bookings meet, and close to midnight and the clock changes. */
const TIMES =
  '00:00 00:30 01:15 01:45 02:30 03:00 10:00 10:30 22:30 23:15 23:30'.split(
    ' ',
  );
const REFUSALS = [
  'slot_taken',
  'outside_hours',
  'series_clash',
  'past_midnight',
  'booking_closed',
  'invalid_transition',
  'nothing_to_undo',
];

const oneOf = (items, index) => items[index % items.length];

/** Null where the diary's rules refuse it. Any other failure fails the test. */
const unlessRefused = call =>
  call.catch(error =>
    REFUSALS.includes(error.code) ? null : Promise.reject(error),
  );

/** Sends a change, which must be refused exactly if the model refused it. */
async function agree(world, expected, op, input) {
  const result = await unlessRefused(world.salon.owner.call(op, input));
  expect({op, input, saved: result !== null}).toEqual({
    op,
    input,
    saved: expected !== null,
  });
  return expected !== null;
}

function draftOf(world, roll) {
  return {
    id: `b${world.steps}`,
    staffId: oneOf(world.staffIds, roll.other),
    date: shifted(world.now.date, roll.days),
    time: roll.time,
  };
}

function create(world, roll, {count, walkIn}) {
  const {answers, serviceIds} = roll;
  const clientId =
    walkIn && roll.flag ? null : oneOf(world.clientIds, roll.index);
  const draft = {...draftOf(world, roll), clientId};
  const occurrences = Array.from({length: count ?? 1}, (_, nth) => ({
    ...draft,
    id: count ? `${draft.id}-${nth + 1}` : draft.id,
    date: shifted(draft.date, 7 * nth),
    series: draft.id,
    nth,
    lines: linesOf(serviceIds),
    status: walkIn ? 'arrived' : 'confirmed',
    source: walkIn ? 'walkin' : 'staff',
    payment: null,
  }));
  return agree(
    world,
    world.model.save(occurrences, answers),
    'booking.create',
    {
      ...draft,
      ...answers,
      serviceIds,
      walkIn,
      recurrence: count && {intervalWeeks: 1, count},
    },
  );
}

async function bookOnline(world, roll) {
  const {server, salon, model} = world;
  const draft = draftOf(world, roll);
  const candidates = (roll.flag ? world.staffIds : [draft.staffId])
    .map(staffId => ({
      ...draft,
      staffId,
      lines: linesOf(roll.serviceIds),
      status: world.autoConfirm ? 'confirmed' : 'pending',
      source: 'online',
      payment: null,
    }))
    .filter(
      each => model.isFree(each) && instantOf(each) > instantOf(world.now),
    );

  const guest = await verifiedGuest(server, salon);
  const staffId = roll.flag ? null : draft.staffId;
  const result = await unlessRefused(
    guest.book({...draft, staffId, serviceIds: roll.serviceIds}),
  );
  expect(result !== null).toBe(candidates.length > 0);
  if (!result) return false;

  expect(candidates.map(each => each.staffId)).toContain(result.staffId);
  const {clientId} = (await salon.stored('bookings')).find(
    ({id}) => id === draft.id,
  );
  model.save([{...candidates[0], staffId: result.staffId, clientId}]);
  world.clientIds.push(clientId);
  return true;
}

/** `plan` gives the operation, its input and what the model makes of it. */
const onBooking = plan => (world, roll) => {
  const booking = oneOf(world.model.all(), roll.index);
  if (!booking) return false;
  const [op, input, expected] = plan(booking, roll, world);
  const seen = {id: booking.id, updatedAt: world.versions.get(booking.id)};
  return agree(world, expected, op, {...seen, ...input});
};

/** `fieldsOf` gives a booking's new fields, which for the first one are the input. */
const update = fieldsOf =>
  onBooking((first, roll, world) => {
    const answers = {...roll.answers, following: roll.flag};
    const change = booking => fieldsOf(booking, roll, world);
    return [
      'booking.update',
      {...change(first), ...answers},
      world.model.edit(first, change, answers),
    ];
  });

const correct = onBooking((booking, {priceHuf, payment}, {model}) => {
  const [{serviceId}, ...rest] = booking.lines;
  const line = {serviceId, priceHuf};
  return [
    'booking.update',
    {adjustments: [line], payment},
    model.edit(booking, () => ({lines: [line, ...rest], payment}), {}),
  ];
});

const setStatus = onBooking((booking, {other, flag: following}, {model}) => {
  const status = oneOf([...nextStatuses(booking), 'done'], other);
  return [
    'booking.setStatus',
    {status, following},
    model.setStatus(booking, status, {following}),
  ];
});

const undo = onBooking((booking, {flag: override}, {model, now}) => [
  'booking.undo',
  {override},
  model.undo(booking, {override}, instantOf(now)),
]);

/** Takes a card out of use, and makes a new one so that they never run out. */
async function retireCard(world, index) {
  const [id] = world.clientIds.splice(index % world.clientIds.length, 1);
  world.clientIds.push((await world.salon.addClient()).id);
  return id;
}

async function merge(world, {index, other}) {
  const id = await retireCard(world, index);
  const intoId = oneOf(world.clientIds, other);
  return agree(world, world.model.merge(id, intoId), 'client.merge', {
    id,
    intoId,
  });
}

async function deleteClient(world, {index}) {
  const id = await retireCard(world, index);
  return agree(
    world,
    world.model.deleteClient(id, instantOf(world.now)),
    'client.delete',
    {id},
  );
}

/** Stops between two quarters, where a clock that runs on changes nothing. */
async function wait(world) {
  const {date, time} = world.now;
  const later = ['01:52', '09:07', '23:07'].find(each => each > time);
  world.now = later
    ? {date, time: later}
    : {date: shifted(date, 1), time: '00:07'};
  world.server.clock.set(world.now.date, world.now.time);
  world.model.lapseRequests(instantOf(world.now));
  await world.server.tidyUp();
  await world.server.runSender();
  return true;
}

/** By name: how often it is drawn, and what it does. Each says if it changed anything. */
export const STEPS = {
  create: [4, (world, roll) => create(world, roll, {})],
  walkIn: [1, (world, roll) => create(world, roll, {walkIn: true})],
  series: [2, (world, roll) => create(world, roll, {count: roll.count})],
  bookOnline: [3, bookOnline],
  move: [
    3,
    update(({date}, {days, time}) => ({date: shifted(date, days), time})),
  ],
  reassign: [
    2,
    update((_, {other}, world) => ({staffId: oneOf(world.staffIds, other)})),
  ],
  handOver: [
    1,
    update((_, {other}, world) => ({clientId: oneOf(world.clientIds, other)})),
  ],
  correct: [2, correct],
  setStatus: [6, setStatus],
  undo: [3, undo],
  merge: [1, merge],
  deleteClient: [1, deleteClient],
  wait: [3, wait],
};

/** One step's name and all the choices that any step may need. */
export const rolls = fc.record({
  step: fc.constantFrom(
    ...Object.entries(STEPS).flatMap(([name, [weight]]) =>
      Array(weight).fill(name),
    ),
  ),
  index: fc.nat(9999),
  other: fc.nat(9999),
  flag: fc.boolean(),
  days: fc.integer({min: -1, max: 3}),
  time: fc.constantFrom(...TIMES),
  count: fc.integer({min: 2, max: 5}),
  serviceIds: fc.shuffledSubarray(
    SERVICES.map(({id}) => id),
    {minLength: 1, maxLength: 2},
  ),
  answers: fc.constantFrom({}, {override: true}, {skipClashes: true}),
  priceHuf: fc.nat(30_000),
  payment: fc.constantFrom('cash', 'card', 'transfer', null),
});
