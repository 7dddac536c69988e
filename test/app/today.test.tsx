import '../../src/i18n';

import {NavigationContainer} from '@react-navigation/native';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, render, screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit';
import * as bookingCard from '../../src/components/booking/BookingCard';
import {ALL_DATES} from '../../src/domain/diary/listFilter';
import {DEFAULT_SETTINGS} from '../../src/domain/model/salon';
import {startingPermissions} from '../../src/domain/permissions';
import TodayScreen from '../../src/screens/TodayScreen';
import {changeAhead} from '../../src/store/changeAhead';
import {receive, useSalonStore} from '../../src/store/salonStore';
import {useSessionStore} from '../../src/store/sessionStore';
import {at, TODAY} from '../fakes/clock';
import {sampleBooking} from '../fakes/sampleBooking';

const day = ['Nagy Kata', 'Szabó Éva', 'Tóth Lili'].map((walkInName, index) =>
  sampleBooking({
    id: `b${index}`,
    walkInName,
    time: `1${index}:00`,
    updatedAt: 1,
  }),
);
const rita = {
  id: 'rita',
  name: 'Kovács Rita',
  role: 'staff',
  status: 'active',
  hasColumn: true,
  permissions: startingPermissions('staff'),
};

beforeEach(() => {
  jest.useFakeTimers({now: at(TODAY, '08:00')});
  useSessionStore.setState({identity: {membership: {staffId: rita.id}}});
  useSalonStore.setState({
    salon: {hours: [], setupSteps: [], settings: DEFAULT_SETTINGS},
    staff: new Map([[rita.id, rita]]),
    bookings: new Map(day.map(booking => [booking.id, booking])),
    window: ALL_DATES,
  });
});
afterEach(() => jest.useRealTimers());

test('when one booking changes, only its own card renders again', () => {
  const drawn = jest.spyOn(bookingCard, 'BookingCard');
  render(
    <QueryClientProvider
      client={new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}})}>
      <NavigationContainer>
        <TodayScreen />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  drawn.mockClear();

  act(() =>
    receive('bookings', [{...day[1], status: 'arrived', updatedAt: 2}]),
  );
  expect(screen.getByRole('button', {name: 'Kezdés'})).toBeTruthy();
  // At once where it stands, and then in its new group.
  expect(drawn.mock.calls.map(([{booking}]) => booking.id)).toEqual([
    'b1',
    'b1',
  ]);
});

test('the answer to one tap never shows over a later tap', async () => {
  const held = () => useSalonStore.getState().bookings.get('b0');
  const tap = status =>
    changeAhead(held(), {status}, async ({updatedAt}) => {
      await delay(100);
      const bookings = [{...day[0], status, updatedAt: updatedAt + 1}];
      receive('bookings', bookings);
      return {bookings};
    });

  tap('arrived');
  const second = tap('in_progress');
  await jest.advanceTimersByTimeAsync(100);
  expect(held()).toMatchObject({status: 'in_progress', updatedAt: 2});
  await jest.advanceTimersByTimeAsync(100);
  expect(held()).toBe((await second)[0]);
  expect(held().updatedAt).toBe(3);
});
