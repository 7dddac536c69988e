import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {sheetEntryOf} from '../../src/domain/bookings/sheetEntry';
import {overviewOf} from '../../src/domain/overview/summary';
import {toLocal} from '../../src/domain/salonClock';
import {linkingUnder} from '../../src/navigation/linking';
import {RootStack} from '../../src/navigation/RootStack';
import {provideServices} from '../../src/services';
import {bookingsApi} from '../../src/services/api/bookingsApi';
import {overviewApi} from '../../src/services/api/overviewApi';
import {queryClient} from '../../src/store/queryClient';
import {receive, useSalonStore} from '../../src/store/salonStore';
import {useSessionStore} from '../../src/store/sessionStore';
import {at, TODAY} from '../fakes/clock';
import {sampleRecords, sampleSalon} from '../fakes/sampleSalon';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const owner = {uid: 'rita', membership: {salonId: 'salon', staffId: 'rita'}};
const anna = {staffId: 'anna'};
const kata = {clientId: 'kata'};

/** For each route: a text that it must show, and the buttons of its sheets. */
const SCREENS = {
  SignIn: {identity: null, shows: 'Kód küldése'},
  CreateSalon: {
    identity: {uid: 'new', membership: null},
    shows: 'Szalon létrehozása',
  },
  Today: {
    shows: 'Kata N.',
    sheets: ['Elutasítás', 'Ár, recept', 'Újrafoglalás', 'Fiók'],
  },
  Calendar: {
    shows: 'Kata N.',
    sheets: [
      'Dátum választása',
      'Idő kihúzása',
      'Munkatárs: Mindenki',
      'Kiss Anna',
    ],
  },
  Clients: {shows: 'Szabó Éva'},
  Overview: {shows: /6000\sFt/},
  Settings: {shows: 'Tincs Szalon'},
  Help: {shows: 'Első lépések'},
  Privacy: {shows: /naih\.hu/},
  About: {shows: /Verzió/},
  BookingForm: {
    params: {bookingId: 'confirmed'},
    shows: 'Nagy Kata',
    sheets: [/^Kezdés:/, /ár és idő módosítása/],
  },
  BookingDetail: {
    params: {bookingId: 'confirmed'},
    shows: 'Nagy Kata',
    sheets: ['Lemondás'],
  },
  BookingList: {
    shows: 'Nagy Kata',
    sheets: [/^Időszak/, /^Munkatárs/, /^Állapot/],
  },
  ClientCard: {
    params: kata,
    shows: 'Allergiás a hidrogénre',
    sheets: ['További műveletek', 'Szabad időpontok'],
  },
  ClientForm: {params: kata, shows: 'Karton szerkesztése'},
  ClientMerge: {params: kata, shows: 'Szabó Éva'},
  ClientImport: {shows: 'Vendégek importálása'},
  DataExport: {shows: 'Adatok exportálása'},
  Services: {shows: 'Hajvágás'},
  ServiceForm: {params: {serviceId: 'cut'}, shows: 'Archiválás'},
  Team: {shows: 'Kiss Anna'},
  Invite: {params: anna, shows: 'Meghívó küldése'},
  Member: {
    params: anna,
    shows: 'Jogosultságok',
    sheets: ['Adatok szerkesztése'],
  },
  MemberHours: {params: anna, shows: 'Hétfő'},
  MemberServices: {
    params: anna,
    shows: 'Hajvágás',
    sheets: [/^Egyéni ár és idő/],
  },
  Rota: {shows: 'Kiss Anna', sheets: [/^Kiss Anna, márc\. 3\./]},
  AffectedBookings: {shows: 'Nincs érintett foglalás'},
  ExceptionDays: {shows: /Továbbképzés/, sheets: ['Új rendkívüli nap']},
  SalonProfile: {shows: 'Házirend'},
  OpeningHours: {shows: '18:00'},
  BookingSettings: {shows: 'Automatikus', sheets: [/^Lemondási határidő/]},
  PublicPage: {shows: 'https://szalonka.test/tincs'},
  Messages: {shows: /^Tincs Szalon:/},
  Inbox: {shows: 'Új foglalási kérelem'},
  Account: {shows: 'Kovács Rita'},
};

const {Tabs, ...stacked} = linkingUnder(undefined, 'Tabs').config.screens;
const ROUTES = Object.keys({...Tabs.screens, ...stacked});

const settle = () => act(() => jest.advanceTimersByTimeAsync(200));

/** Nothing is laid out under Jest, and the calendar waits for its size. */
function layOut() {
  const event = {
    persist() {},
    nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 700}},
  };
  const measured = screen.UNSAFE_root.findAll(
    ({type, props}) => type === 'View' && props.onLayout,
  );
  return act(async () => measured.forEach(({props}) => props.onLayout(event)));
}

/** Text outside <Text>, which a browser draws and a phone does not. */
const strayText = node =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(child =>
        typeof child === 'string' ? child : strayText(child),
      );

const expectNoStrayText = () =>
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);

async function open(name, {params, identity = owner}) {
  useSessionStore.setState({identity});
  const state = {routes: [{name, params}]};
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          initialState={
            name in Tabs.screens ? {routes: [{name: 'Tabs', state}]} : state
          }>
          <RootStack />
        </NavigationContainer>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  await layOut();
  await settle();
  expectNoStrayText();
}

provideServices({
  device: {
    network: {onChange: noop},
    notifications: {status: async () => 'denied'},
  },
});

let complaints;

beforeEach(() => {
  jest.useFakeTimers({now: at(TODAY, '09:30')});
  complaints = jest.spyOn(console, 'error');
  useSalonStore.setState({
    salon: sampleSalon,
    publicUrl: 'https://szalonka.test',
    window: {from: '2000-01-01', to: '2099-12-31'},
  });
  Object.entries(sampleRecords).forEach(([name, records]) =>
    receive(name, records),
  );

  const {bookings, staff, exceptionDays, absences} = sampleRecords;
  const sources = {
    entries: bookings.map(sheetEntryOf),
    team: staff,
    schedule: {hours: sampleSalon.hours, exceptionDays, absences},
  };
  jest
    .spyOn(overviewApi, 'get')
    .mockImplementation(async range =>
      overviewOf(sources, range, toLocal(Date.now())),
    );
});

afterEach(() => {
  const {calls} = complaints.mock;
  queryClient.clear();
  complaints.mockRestore();
  jest.useRealTimers();
  expect(calls).toEqual([]);
});

test.each(ROUTES)('%s shows the salon, and opens its sheets', async name => {
  expect(SCREENS).toHaveProperty(name);
  const {shows, sheets = []} = SCREENS[name];
  await open(name, SCREENS[name]);
  expect(screen.getAllByText(shows)[0]).toBeOnTheScreen();

  for (const button of sheets) {
    fireEvent.press(screen.getAllByLabelText(button)[0]);
    await settle();
    expectNoStrayText();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await settle();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  }
});

const garbled = Object.fromEntries(
  'bookingId clientId serviceId serviceIds staffId date time from to mode view statuses'
    .split(' ')
    .map(name => [name, 'nincs-ilyen']),
);

test.each([
  ['Calendar', 'Kata N.'],
  ['BookingList', 'Nincs ilyen foglalás'],
  ['AffectedBookings', 'Nincs érintett foglalás'],
  ['BookingForm', /nem találjuk/],
  ['BookingDetail', /nem találjuk/],
  ['ServiceForm', /nem találjuk/],
  ['Member', /nem találjuk/],
  ['ClientCard', /nem érhető el/],
  ['ClientForm', /nem érhető el/],
  ['ClientMerge', /nem érhető el/],
])('%s makes sense of a garbled link', async (name, shows) => {
  jest.spyOn(bookingsApi, 'byId').mockResolvedValue(null);
  await open(name, {params: garbled});
  expect(screen.getAllByText(shows)[0]).toBeOnTheScreen();
});
