// A diary as plain as it can be. It shares no code with the product.

export const SERVICES = [
  {id: 'cut', name: 'Hajvágás', durationMin: 45, priceHuf: 6000},
  {
    id: 'colour',
    name: 'Hajfestés',
    durationMin: 90,
    priceHuf: 14000,
    gapStartMin: 30,
    gapMin: 45,
  },
  {id: 'wax', name: 'Gyanta', durationMin: 30, priceHuf: 4500, cleanupMin: 15},
];
export const REMINDERS_MIN = [1440, 120];

const NEXT = {
  pending: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['done', 'arrived', 'no_show', 'cancelled'],
  arrived: ['done', 'in_progress', 'cancelled'],
  in_progress: ['done'],
};

export const nextStatuses = ({status}) => NEXT[status] ?? [];
export const isOpen = ({status}) => status in NEXT;
const takesTime = booking => isOpen(booking) || booking.status === 'done';

export const shifted = (date, days) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/** Right from November 2026 to February 2028. */
export function instantOf({date, time}) {
  const wall = `${date}T${time}`;
  const isSummer = wall >= '2027-03-28T03:00' && wall < '2027-10-31T02:00';
  return Date.parse(`${wall}+0${isSummer ? 2 : 1}:00`);
}

const serviceOf = id => SERVICES.find(service => service.id === id);

export const linesOf = ids =>
  ids.map(serviceId => ({
    serviceId,
    priceHuf: serviceOf(serviceId).priceHuf,
  }));

/** The day's quarters of an hour: those of the visit, and those that need the member. */
function quartersOf({time, lines}) {
  const services = lines.map(({serviceId}) => serviceOf(serviceId));
  const [visit, busy] = [[], []];
  let quarter = (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) / 15;
  for (const {durationMin, gapStartMin = 0, gapMin = 0} of services) {
    for (let min = 0; min < durationMin; min += 15, quarter++) {
      visit.push(quarter);
      if (min < gapStartMin || min >= gapStartMin + gapMin) busy.push(quarter);
    }
  }
  if (services.some(service => service.cleanupMin)) busy.push(quarter);
  return {visit, busy};
}

const overlap = (a, b) =>
  a.id !== b.id &&
  a.staffId === b.staffId &&
  a.date === b.date &&
  takesTime(b) &&
  quartersOf(a).busy.some(quarter => quartersOf(b).busy.includes(quarter));

const inSkippedHour = booking =>
  booking.date === '2027-03-28' &&
  quartersOf(booking).visit.some(quarter => quarter >= 8 && quarter < 12);

const passesMidnight = booking => quartersOf(booking).visit.at(-1) >= 96;

const isMoved = (a, b) =>
  a.staffId !== b.staffId || instantOf(a) !== instantOf(b);

/** For a salon that never closes. Each change gives what it saved, or null if refused. */
export function diaryModel() {
  const bookings = new Map();
  const all = () => [...bookings.values()];

  function clashes(booking, together) {
    const before = bookings.get(booking.id);
    const hadItsTime = before && takesTime(before) && !isMoved(before, booking);
    if (!takesTime(booking) || hadItsTime) return false;
    const others = all().filter(
      ({id}) => !together.some(each => each.id === id),
    );
    return (
      inSkippedHour(booking) ||
      [...others, ...together].some(other => overlap(booking, other))
    );
  }

  function save(changed, answers = {}) {
    if (changed.some(passesMidnight)) return null;
    const clear = changed.filter(booking => !clashes(booking, changed));
    if (clear.length < changed.length) {
      if (answers.skipClashes && clear.length > 0) return save(clear, answers);
      if (!answers.override) return null;
    }
    for (const booking of changed) bookings.set(booking.id, booking);
    return changed;
  }

  const withFollowing = (first, {following}) => [
    first,
    ...all().filter(
      each =>
        following &&
        each.series === first.series &&
        each.nth > first.nth &&
        isOpen(each),
    ),
  ];

  const becoming = status => booking => ({
    ...booking,
    status,
    previous: booking.status,
  });
  const bookingsOf = clientId =>
    all().filter(each => each.clientId === clientId);

  return {
    all,
    save,
    isFree: booking => !passesMidnight(booking) && !clashes(booking, []),

    edit(first, change, answers) {
      const changed = withFollowing(first, answers).map(each => ({
        ...each,
        ...change(each),
      }));
      return !takesTime(first) && isMoved(first, changed[0])
        ? null
        : save(changed, answers);
    },

    setStatus(first, status, {following}) {
      const canBeSetAhead = ['confirmed', 'declined', 'cancelled'].includes(
        status,
      );
      const answers = {following: following && canBeSetAhead};
      const may = booking => nextStatuses(booking).includes(status);
      return may(first)
        ? save(withFollowing(first, answers).filter(may).map(becoming(status)))
        : null;
    },

    undo: ({previous, ...booking}, answers, now) =>
      previous && (previous !== 'pending' || instantOf(booking) > now)
        ? save([{...booking, status: previous}], answers)
        : null,

    merge: (id, intoId) =>
      save(bookingsOf(id).map(each => ({...each, clientId: intoId}))),

    deleteClient: (id, now) =>
      save(
        bookingsOf(id).map(each => {
          const falls =
            nextStatuses(each).includes('cancelled') && instantOf(each) > now;
          return {
            ...each,
            ...(['cancelled', 'declined'].includes(each.status) && {
              previous: null,
            }),
            ...(falls && {status: 'cancelled', previous: null}),
            clientId: null,
          };
        }),
      ),

    lapseRequests: now =>
      save(
        all()
          .filter(each => each.status === 'pending' && instantOf(each) <= now)
          .map(becoming('declined')),
      ),
  };
}
