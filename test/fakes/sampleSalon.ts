import {newClient} from '../../src/domain/clients/cards';
import {bookingStatus} from '../../src/domain/model/booking';
import {DEFAULT_SETTINGS} from '../../src/domain/model/salon';
import {USUAL_OPENING_HOURS} from '../../src/domain/operations/openingHours';
import {newMember} from '../../src/domain/team/members';
import {at, TODAY} from './clock';
import {sampleBooking} from './sampleBooking';

const now = at(TODAY, '08:00');
const stored = {salonId: 'salon', createdAt: now, updatedAt: now};

export const sampleSalon = {
  id: 'salon',
  formatVersion: 1,
  name: 'Tincs Szalon',
  type: 'hair',
  city: 'Szeged',
  address: '',
  phone: null,
  houseRules: '',
  slug: 'tincs',
  timezone: 'Europe/Budapest',
  currency: 'HUF',
  hours: USUAL_OPENING_HOURS,
  settings: DEFAULT_SETTINGS,
  setupSteps: [],
  createdAt: now,
  updatedAt: now,
};

const member = (id, name, role) => ({
  ...newMember({id, name, role}, sampleSalon, now),
  serviceIds: ['cut'],
});
const card = fields => newClient({salonId: 'salon', ...fields}, now);

/** A working day with no server: something of each kind, and each status. */
export const sampleRecords = {
  staff: [
    member('rita', 'Kovács Rita', 'owner'),
    member('anna', 'Kiss Anna', 'staff'),
  ],
  services: [
    {
      ...stored,
      ...sampleBooking().services[0],
      id: 'cut',
      name: 'Hajvágás',
      category: '',
      priceFrom: true,
      bookableOnline: true,
      sortOrder: 0,
      archived: false,
    },
  ],
  clients: [
    card({
      id: 'kata',
      fullName: 'Nagy Kata',
      phone: '+36301234567',
      warning: 'Allergiás a hidrogénre',
      visitDates: [TODAY],
      noShows: 1,
    }),
    card({id: 'eva', fullName: 'Szabó Éva'}),
  ],
  bookings: bookingStatus.options.map((status, index) =>
    sampleBooking({
      id: status,
      status,
      clientId: 'kata',
      clientName: 'Nagy Kata',
      time: `1${index}:00`,
    }),
  ),
  exceptionDays: [
    {
      ...stored,
      id: '2027-03-05',
      date: '2027-03-05',
      closed: true,
      from: null,
      to: null,
      reason: 'Továbbképzés',
      createdBy: 'rita',
    },
  ],
  absences: [
    {
      ...stored,
      id: 'lunch',
      staffId: 'anna',

      fromDate: TODAY,
      toDate: TODAY,
      from: '12:00',
      to: '13:00',
    },
  ],
  absenceReasons: [
    {...stored, id: 'lunch', staffId: 'anna', kind: 'blocked', note: ''},
  ],
  inbox: [
    {
      ...stored,
      id: 'news',
      staffId: 'rita',
      kind: 'new_request',
      title: 'Új foglalási kérelem',
      body: 'Nagy Kata',
      bookingId: 'pending',
      clientId: 'kata',
      read: false,
    },
  ],
};
