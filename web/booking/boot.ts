import type {DateRange} from '../../src/domain/daysAndMinutes';
import type {GuestBooking} from '../../src/domain/guest/guestBooking';
import type {Menu} from '../../src/domain/guest/menu';
import type page from '../../src/i18n/locales/hu/page.json';

export const ROOT_ID = 'flow';
export const BOOT_ID = 'boot';

export type Page = {
  texts: typeof page.flow;
  /** The path of the site, which differs by host. */
  base: string;
  salon: {
    slug: string;
    phone: {e164: string; text: string} | null;
    autoConfirm: boolean;
    bookable: DateRange;
  };
};

export type LinkedBooking = {link: string; booking: GuestBooking};

/** What the server rendered the page from, for the browser to carry on with. */
export type Boot = {
  page: Page;
  query: string;
  subject: {menu: Menu} | LinkedBooking;
};
