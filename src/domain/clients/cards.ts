import type {BookingStatus} from '../model/booking';
import type {Client} from '../model/client';
import {guessShortName} from '../names';
import type {Instant} from '../salonClock';
import {BLANK_DETAILS} from './details';

type Draft = Pick<Client, 'id' | 'salonId' | 'fullName'> & Partial<Client>;

export const newClient = (draft: Draft, now: Instant): Client => ({
  ...BLANK_DETAILS,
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

/** Whether a booking in this status is part of a card's history. */
export const isOnRecord = (status: BookingStatus) =>
  status === 'done' || status === 'no_show';
