import type {Client} from '../model/client';
import {guessShortName} from '../names';
import type {Instant} from '../salonClock';

type Draft = Pick<Client, 'id' | 'salonId' | 'fullName'> & Partial<Client>;

export const newClient = (draft: Draft, now: Instant): Client => ({
  shortName: null,
  phone: null,
  email: null,
  warning: '',
  preferences: '',
  notes: '',
  smsOptIn: true,
  barredOnline: false,
  staffIds: [],
  visitDates: [],
  bookedDates: [],
  noShows: 0,
  photoCount: 0,
  createdAt: now,
  updatedAt: now,
  ...draft,
});

export const shortNameOf = (client: Pick<Client, 'fullName' | 'shortName'>) =>
  client.shortName ?? guessShortName(client.fullName);
