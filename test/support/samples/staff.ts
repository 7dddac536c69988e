import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {BLANK_DETAILS} from '../../../src/domain/clients/details';
import {USUAL_OPENING_HOURS} from '../../../src/domain/operations/openingHours';
import {TODAY} from '../../fakes/clock';
import {newEmail, newPhone} from '../apiClient';
import {plain} from '../images';
import {LATER, recordsIn, SERVICE} from './records';

const PROFILE = {name: 'Tincs Szalon', type: 'hair', city: 'Szeged'};
const SHIFT = {
  isWorking: true,
  from: '09:00',
  to: '17:00',
  breaks: [{from: '12:00', to: '12:30'}],
};
const CARD = {
  ...BLANK_DETAILS,
  fullName: 'Kiss Júlia',
  phone: '06 30 123 4567',
  email: 'julia@example.com',
};

const newSlug = () => `szalon-${randomUUID().slice(0, 8)}`;

const diarySamples = (salon, have) => ({
  'booking.create': async me =>
    salon.bookingInput({
      ...have.visit(me),
      clientId: await have.clientId(me),
      note: 'Rövidebbre',
      adjustments: [{serviceId: 'cut', priceHuf: 5000, durationMin: 30}],
      recurrence: {intervalWeeks: 1, count: 2},
    }),
  'booking.update': async me => ({
    ...(await have.seenBooking(me)),
    ...have.visit(me),
    time: '11:00',
    serviceIds: ['cut'],
    formula: '6.1',
  }),
  'booking.setStatus': async me => ({
    ...(await have.seenBooking(me)),
    status: 'arrived',
    reason: 'Korán jött',
  }),
  'booking.undo': me => have.seenBooking(me, 'arrived'),
  'message.list': async me => ({bookingId: (await have.booking(me)).id}),
  'message.compose': async me => ({id: await have.failedTextId(me)}),
  'message.usage': () => ({}),
  'inbox.markRead': async me => ({ids: [await have.inboxItemId(me)]}),
  'push.register': () => ({token: randomUUID()}),
  'sync.start': () => ({}),
  'overview.get': () => ({from: TODAY, to: LATER}),
});

const clientSamples = have => ({
  'client.create': () => ({...CARD, id: randomUUID(), phone: newPhone()}),
  'client.update': async me => ({
    id: await have.clientId(me),
    changes: {notes: 'Kávét kér'},
    seen: {notes: ''},
  }),
  'client.spend': async me => ({id: await have.clientId(me)}),
  'client.record': async me => ({id: await have.clientId(me), after: '0'}),
  'client.merge': async me => ({
    id: await have.newClientId(),
    intoId: await have.clientId(me),
  }),
  'client.delete': async () => ({id: await have.newClientId()}),
  'client.previewImport': () => ({
    fileName: 'vendegek.csv',
    base64: Buffer.from('Név;Telefon\nKiss Júlia;06301234567').toString(
      'base64',
    ),
    sheet: 0,
  }),
  'client.import': () => ({cards: [CARD]}),
  'export.clients': () => ({after: ['A', '0']}),
  'export.bookings': () => ({year: 2027, after: [TODAY, '0']}),
  'photo.add': async me => ({
    id: randomUUID(),
    clientId: await have.clientId(me),
    caption: 'Előtte',
    base64: (await plain(4, 3).png().toBuffer()).toString('base64'),
  }),
  'photo.get': have.photo,
  'photo.update': async me => ({
    ...(await have.photo(me)),
    caption: 'Utána',
    bookingId: null,
    seen: {caption: '', bookingId: null},
  }),
  'photo.delete': have.photo,
});

function teamSamples(have) {
  const absence = me => ({
    staffId: me.id,
    kind: 'blocked',
    fromDate: LATER,
    toDate: LATER,
    from: '10:00',
    to: '11:00',
    note: 'Orvos',
  });
  const member = fields => async () => ({id: await have.staffId(), ...fields});
  const day = fields => async () => ({
    staffId: await have.staffId(),
    date: LATER,
    ...fields,
  });
  return {
    'staff.add': () => ({id: randomUUID(), name: 'Tóth Lili'}),
    'staff.invite': () => ({
      id: randomUUID(),
      name: 'Papp Dóra',
      contact: newEmail(),
      role: 'staff',
    }),
    'staff.resendInvitation': async () => ({id: await have.inviteeId()}),
    'staff.withdrawInvitation': async () => ({id: await have.inviteeId()}),
    'staff.update': member({
      name: 'Tóth Lilla',
      phone: newPhone(),
      email: newEmail(),
      color: 1,
    }),
    'staff.setAccess': member({
      role: 'staff',
      permissions: {viewRevenue: false},
    }),
    'staff.setServices': member({
      offers: [{serviceId: 'cut', priceHuf: 7000, durationMin: 30}],
    }),
    'staff.setHours': member({
      hours: range(7).map(weekday => ({
        ...SHIFT,
        weekday,
        followsSalon: false,
      })),
    }),
    'staff.remove': async () => ({id: await have.inviteeId()}),
    'dayChange.set': day(SHIFT),
    'dayChange.delete': day({}),
    'absence.set': me => ({id: randomUUID(), ...absence(me)}),
    'absence.delete': async me => ({
      id: await have.made('absence.set', absence(me)),
    }),
    'exceptionDay.set': () => ({
      date: LATER,
      toDate: LATER,
      closed: false,
      from: '09:00',
      to: '12:00',
      reason: 'Ünnep',
      replaces: {date: LATER},
    }),
    'exceptionDay.delete': () => ({date: LATER, toDate: LATER}),
  };
}

const salonSamples = (salon, have) => ({
  'service.create': () => ({id: randomUUID(), ...SERVICE}),
  'service.createMany': () => ({services: [{id: randomUUID(), ...SERVICE}]}),
  'service.update': async () => ({id: await have.serviceId(), ...SERVICE}),
  'service.setArchived': async () => ({
    id: await have.serviceId(),
    archived: true,
  }),
  'service.reorder': async () => ({ids: [await have.serviceId()]}),
  'settings.update': () => ({
    autoConfirm: true,
    reminderOffsetsMin: [1440],
    minNoticeMin: 120,
    horizonDays: 60,
  }),
  'salon.update': () => ({
    ...PROFILE,
    address: 'Fő utca 1.',
    phone: CARD.phone,
    houseRules: 'Érkezz időben!',
  }),
  'salon.setHours': () => ({hours: USUAL_OPENING_HOURS}),
  'salon.setSlug': () => ({slug: newSlug()}),
  'salon.markSetup': () => ({step: 'link'}),
  'salon.checkSlug': () => ({slug: salon.slug}),
  'salon.create': () => ({
    ...PROFILE,
    slug: newSlug(),
    ownerName: 'Kovács Rita',
    hours: USUAL_OPENING_HOURS,
  }),
  'account.leave': () => ({salonId: salon.id}),
  'account.delete': () => ({confirmation: PROFILE.name}),
});

/** For each of the staff's operations, makes a good input about a member's own records. */
export function staffSamples(server, salon) {
  const have = recordsIn(server, salon);
  return {
    ...diarySamples(salon, have),
    ...clientSamples(have),
    ...teamSamples(have),
    ...salonSamples(salon, have),
  };
}

/** The function that an operation of the staff's goes to, and its data. */
export const staffRequest = (op, input) =>
  op === 'photo.add' ? ['uploadPhoto', input] : ['staffApi', {op, input}];
