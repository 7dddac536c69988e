import {range, sumBy} from 'es-toolkit';
import {startingPermissions} from '../../src/domain/permissions';
import {
  advanced,
  isUnsettled,
  listensFrom,
  OVERLAP_MS,
  scopeOf,
} from '../../src/domain/syncCursor';
import {HOUR_MS} from '../../src/domain/time';
import {at, TODAY} from '../fakes/clock';

const NOON = at(TODAY, '12:00');
const START = {scope: 'all', since: 0, burst: null};

const stamps = (count, syncedAt) =>
  range(count).map(index => ({
    id: `r${index}`,
    updatedAt: syncedAt + index,
    syncedAt,
  }));

test('a cursor stays two minutes behind the latest thing it knows of', () => {
  expect(listensFrom(advanced(START, [], NOON))).toBe(NOON - OVERLAP_MS);
  expect(listensFrom(advanced(START, stamps(2, NOON + HOUR_MS), NOON))).toBe(
    NOON + HOUR_MS - OVERLAP_MS,
  );
});

test('an import is skipped, but stays open to checking until it has settled', () => {
  const imported = stamps(3000, NOON);
  const after = advanced(START, imported, NOON - HOUR_MS);
  expect(listensFrom(after)).toBe(NOON);

  const soon = NOON + OVERLAP_MS - 1;
  const later = stamps(1, NOON + HOUR_MS);
  expect(isUnsettled(after, soon)).toBe(true);
  expect(advanced(after, later, soon)).toMatchObject({
    since: NOON - OVERLAP_MS,
    burst: {
      until: NOON + HOUR_MS,
      checksum: sumBy([...imported, ...later], each => each.updatedAt),
    },
  });

  expect(advanced(after, [], NOON + OVERLAP_MS)).toMatchObject({
    since: NOON,
    burst: null,
  });
});

test('losing a booking does not make her fetch all the cards again', () => {
  const permissions = {...startingPermissions('staff'), manageClients: true};
  const scopes = name =>
    [0, 1].map(viewVersion => scopeOf({permissions, viewVersion}, name));
  expect(new Set(scopes('bookings')).size).toBe(2);
  expect(new Set(scopes('clients')).size).toBe(1);
});
