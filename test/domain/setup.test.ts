import {salonType} from '../../src/domain/model/salon';
import {salonDeletion} from '../../src/domain/operations/account';
import {USUAL_OPENING_HOURS} from '../../src/domain/operations/openingHours';
import {proposeGap, serviceInput} from '../../src/domain/operations/services';
import {hasGap} from '../../src/domain/schedule/footprint';
import {formatOpeningWeek} from '../../src/domain/setup/openingWeek';
import {starterServices} from '../../src/domain/setup/starterServices';

const weekWith = changes =>
  USUAL_OPENING_HOURS.map(day => ({...day, ...changes[day.weekday]}));

test.each([
  [{}, 'H–P 9:00–18:00'],
  [{6: {isOpen: true, to: '13:00'}}, 'H–P 9:00–18:00, Szo 9:00–13:00'],
  [{3: {isOpen: false}}, 'H–K 9:00–18:00, Cs–P 9:00–18:00'],
  [{6: {isOpen: true}, 0: {isOpen: true}}, 'H–V 9:00–18:00'],
  [Array(7).fill({isOpen: false}), ''],
])('a week changed by %j reads "%s"', (changes, text) => {
  expect(formatOpeningWeek(weekWith(changes))).toBe(text);
});

test.each(salonType.options)('the %s starter list saves as it is', type => {
  const list = starterServices(type);
  const refused = list.filter(
    ({key, terms}) =>
      !serviceInput.safeParse({id: key, name: key, ...terms}).success,
  );
  expect(refused).toEqual([]);
  expect(list.filter(({isUsual}) => isUsual).length).toBeGreaterThan(2);
});

test('the proposed gap fits any service of a quarter of an hour or more', () => {
  for (let durationMin = 15; durationMin <= 480; durationMin++) {
    const gapMin = proposeGap(durationMin);
    expect(hasGap({durationMin, gapStartMin: gapMin, gapMin})).toBe(true);
  }
});

test.each([
  ['Tincs Szalon', ' tincs  SZALON', true],
  ['Évi ✨ Körmei', 'evi kormei', true],
  ['Tincs Szalon', 'Tincs', false],
  ['Tincs Szalon', null, false],
  ['✨', '', false],
  ['✨', '✨', true],
])('deleting %s is confirmed by %j: %s', (name, confirmation, isConfirmed) => {
  expect(salonDeletion(name).safeParse({confirmation}).success).toBe(
    isConfirmed,
  );
});
