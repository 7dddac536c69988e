import {holdersOf, LEADS, NOBODY, TEAM} from './callers';

/**
 * Every collection, and who may read a document of it that is not her own. The
 * rules' tests go through these, and any test that stores another one fails.
 */
export const READERS = {
  accounts: NOBODY,
  codes: NOBODY,
  devOutbox: NOBODY,
  erasures: NOBODY,
  invitations: NOBODY,
  limits: NOBODY,
  manageLinks: NOBODY,
  slugs: NOBODY,
  users: NOBODY,
  salons: TEAM,
  'salons/*/absences': TEAM,
  'salons/*/exceptionDays': TEAM,
  'salons/*/services': TEAM,
  'salons/*/staff': TEAM,
  'salons/*/absenceReasons': LEADS,
  'salons/*/bookings': holdersOf('seeAllBookings'),
  'salons/*/clients': holdersOf('manageClients'),
  'salons/*/clients/*/photos': holdersOf('manageClients'),
  'salons/*/inbox': NOBODY,
  'salons/*/monthSheets': NOBODY,
  'salons/*/notifications': NOBODY,
  'salons/*/photoFiles': NOBODY,
  'salons/*/reminderSweeps': NOBODY,
  'salons/*/revisions': NOBODY,
  'salons/*/series': NOBODY,
  'salons/*/usage': NOBODY,
};
