import {formatDate} from '../../../src/domain/format';
import {newPhone} from '../../support/apiClient';

/** The public page as a guest uses it. Times are as shown: `9:15`. */
export function driveBookingPage(page, server) {
  const guest = {
    page,
    /** How many times `tap` has been used. */
    taps: 0,

    button: name => page.getByRole('button', {name, exact: true}),
    link: name => page.getByRole('link', {name, exact: true}),
    field: label => page.getByLabel(label, {exact: true}),
    heading: name => page.getByRole('heading', {name, exact: true}),
    service: name => page.getByRole('checkbox', {name}),
    member: name => page.getByRole('radio', {name}),
    day: date => page.getByRole('radio', {name: formatDate(date, 'day')}),
    serviceNames: () => page.locator('.service b'),
    /** The free times that are on offer. */
    times: () => page.getByRole('button', {name: /^\d+:\d\d$/}),

    /** Taps a locator, or the button of that name. */
    async tap(target) {
      guest.taps += 1;
      await (target.click ? target : guest.button(target)).click();
    },

    /** Loads an address of the site, such as a slug or `f/<link>`. */
    open: path => page.goto(`${server.url}/site/${path}`),

    async chooseServices(...names) {
      for (const name of names) await guest.tap(guest.service(name));
      await guest.tap('Tovább');
    },

    async askForCode(phone, fullName = 'Török Éva') {
      await guest.field('Teljes név').fill(fullName);
      await guest.field('Mobilszám').fill(phone);
      await guest.tap('Kód kérése');
      await guest.field('Hatjegyű kód').waitFor();
    },

    async enterCode(phone) {
      await guest.field('Hatjegyű kód').fill(await server.lastCode(phone));
    },

    /** From the salon's link to the result. Gives the guest's number. */
    async book(
      {slug},
      {
        services = ['Hajvágás'],
        member,
        date,
        time = '14:00',
        fullName,
        phone = newPhone(),
      } = {},
    ) {
      await guest.open(slug);
      await guest.chooseServices(...services);
      if (member) await guest.tap(guest.member(member));
      if (date) await guest.tap(guest.day(date));
      await guest.tap(time);
      await guest.askForCode(phone, fullName);
      await guest.enterCode(phone);
      await guest.link('Foglalás kezelése').waitFor();
      return phone;
    },
  };
  return guest;
}
