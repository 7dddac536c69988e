import {TODAY} from '../fakes/clock';
import {newPhone} from '../support/apiClient';
import {FRIDAY, patch} from '../support/guest';
import {expectAccessible} from './support/app';
import {expect, test} from './support/guestFixtures';
import {loseAnswer, onNextCall} from './support/network';

const CONFIRMED = 'Időpontodat visszaigazoltuk';

const codesTo = (server, phone) =>
  server.outbox.filter(({to}) => to === phone).length;

async function expectFits(page) {
  await expectAccessible(page);
  const width = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(width).toBe(page.viewportSize().width);
}

test('check 3: no time that overlaps a booking of the chosen member is offered', async ({
  guest,
  salon,
}) => {
  await salon.addMember();
  await salon.book({date: FRIDAY, time: '10:00', serviceIds: ['blow']});
  await guest.open(salon.slug);
  await guest.chooseServices('Hajvágás');
  await expect(guest.member('Bárki')).toBeChecked();
  await guest.tap(guest.day(FRIDAY));
  await expect(guest.button('10:00')).toBeVisible();

  await guest.tap(guest.member('Kovács Rita'));
  await expect(
    guest.page.getByRole('group', {name: 'Délelőtt'}).getByRole('button'),
  ).toHaveText(['9:00', '9:15', '11:00', '11:15', '11:30', '11:45']);
});

test('a guest books two services in five taps at 320 px, then her son without a new code', async ({
  guest,
  page,
  salon,
  server,
}) => {
  const phone = newPhone();
  server.clock.set(TODAY, '15:00');
  await page.setViewportSize({width: 320, height: 640});
  await guest.open(salon.slug);
  await expectFits(page);
  await guest.chooseServices('Hajfestés', 'Hajvágás');

  await expect(guest.day('2027-03-04')).toBeChecked();
  await expect(guest.day(TODAY)).toHaveAccessibleName(/betelt/);
  await expect(guest.day('2027-03-06')).toHaveAccessibleName(/zárva/);
  await expect(guest.member('Bárki')).toBeHidden();
  await expect(page.getByRole('status')).toContainText(
    '20 000 Ft 2 óra 15 perc',
  );
  await expect(page.getByRole('status')).toBeInViewport();
  await expectFits(page);
  await guest.tap('10:00');
  await expect(guest.field('Teljes név')).toBeFocused();
  await expectFits(page);
  await guest.askForCode(phone);
  await expectFits(page);
  await guest.enterCode(phone);

  await expect(guest.heading(CONFIRMED)).toBeFocused();
  await expect(page.getByText('10:00–12:15')).toBeVisible();
  expect(guest.taps).toBe(5);
  await expectFits(page);

  await guest.tap('Új időpont foglalása');
  await guest.chooseServices('Hajvágás');
  await expect(guest.times().nth(2)).toHaveText('12:15');
  await guest.tap('12:15');
  await guest.field('Teljes név').fill('Török Bence');
  await guest.tap('Foglalás');
  await expect(guest.heading(CONFIRMED)).toBeVisible();
  await page.reload();
  await expect(page.getByText('12:15–13:00')).toBeVisible();
  expect(codesTo(server, phone)).toBe(1);
  const bookings = await salon.stored('bookings');
  expect(bookings.map(each => [each.clientName, each.start]).sort()).toEqual([
    ['Török Bence', '2027-03-04T11:15:00.000Z'],
    ['Török Éva', '2027-03-04T09:00:00.000Z'],
  ]);
});

test('Back, reload and a lost answer lose nothing and book nothing twice', async ({
  guest,
  page,
  salon,
  server,
}) => {
  const phone = newPhone();
  const anna = await salon.addMember();
  await guest.open(`${salon.slug}?munkatars=${anna.id}`);
  await guest.chooseServices('Szárítás');
  await guest.tap(guest.day(FRIDAY));
  await guest.tap('11:00');
  await guest.askForCode(phone);

  await page.reload();
  await expect(guest.field('Hatjegyű kód')).toBeFocused();
  await page.goBack();
  await expect(guest.field('Teljes név')).toHaveValue('Török Éva');
  await page.goBack();
  await expect(guest.member('Szabó Anna')).toBeChecked();
  await expect(guest.day(FRIDAY)).toBeChecked();
  await guest.tap('Vissza');
  await expect(guest.service('Szárítás')).toBeChecked();
  await page.reload();
  await guest.tap('Tovább');
  await expect(guest.button('11:00')).toHaveAttribute('aria-current', 'true');
  await guest.tap('11:00');
  await guest.tap('Kód kérése');

  await onNextCall(page, 'booking.create', loseAnswer);
  await guest.enterCode(phone);
  await expect(page.getByRole('alert')).toContainText('Nem értük el');
  await guest.tap('Foglalás');
  await expect(guest.heading(CONFIRMED)).toBeVisible();
  expect(codesTo(server, phone)).toBe(1);
  expect(await salon.stored('bookings')).toMatchObject([
    {staffId: anna.id, date: FRIDAY, time: '11:00'},
  ]);
});

test('after a lost answer, choosing another time shows the booking that she has', async ({
  guest,
  page,
  salon,
}) => {
  const phone = newPhone();
  await guest.open(salon.slug);
  await guest.chooseServices('Szárítás');
  await guest.tap(guest.day(FRIDAY));
  await guest.tap('11:00');
  await guest.askForCode(phone);
  await onNextCall(page, 'booking.create', loseAnswer);
  await guest.enterCode(phone);
  await expect(page.getByRole('alert')).toContainText('Nem értük el');

  await guest.tap('Vissza');
  await page.reload();
  await guest.tap('14:00');
  await guest.tap('Foglalás');
  await expect(page.getByRole('alert')).toContainText('újat nem foglaltunk');
  await expect(page.getByText(/11:00/)).toBeVisible();
  expect(await salon.stored('bookings')).toMatchObject([{time: '11:00'}]);

  // One that has been cancelled meanwhile is not in the way of a new one.
  await guest.tap('Új időpont foglalása');
  await guest.chooseServices('Szárítás');
  await guest.tap('14:00');
  await onNextCall(page, 'booking.create', loseAnswer);
  await guest.tap('Foglalás');
  await expect(page.getByRole('alert')).toContainText('Nem értük el');
  const atTwo = async () =>
    (await salon.stored('bookings')).filter(({time}) => time === '14:00');
  const [{id, updatedAt}] = await atTwo();
  await salon.owner.call('booking.setStatus', {
    id,
    updatedAt,
    status: 'cancelled',
  });
  await guest.tap('Foglalás');
  await expect(guest.heading(CONFIRMED)).toBeVisible();
  expect((await atTwo()).map(({status}) => status).sort()).toEqual([
    'cancelled',
    'confirmed',
  ]);
});

test('a raised price is shown first, and a time just gone gives way to the nearest', async ({
  guest,
  page,
  salon,
  server,
}) => {
  const phone = newPhone();
  await salon.owner.call('settings.update', {autoConfirm: false});
  await guest.open(salon.slug);
  await guest.chooseServices('Hajvágás');
  await guest.tap('14:00');
  await guest.askForCode(phone);
  await patch(server, salon, 'services/cut', {priceHuf: 7000});
  await guest.enterCode(phone);
  await expect(page.getByRole('alert')).toContainText('Az ár közben');
  await expect(page.getByText('7000 Ft')).toBeVisible();

  await salon.book({time: '14:00'});
  await guest.tap('Foglalás');
  await expect(guest.heading('Ez az időpont épp elkelt')).toBeVisible();
  await expect(guest.times()).toHaveText(
    '12:30 12:45 13:00 13:15 14:45 15:00 15:15 15:30'.split(' '),
  );
  await guest.tap('14:45');
  await expect(guest.heading('Foglalási kérelmedet megkaptuk')).toBeVisible();
  expect(codesTo(server, phone)).toBe(1);

  server.clock.set(TODAY, '09:00');
  await guest.tap('Új időpont foglalása');
  await guest.chooseServices('Hajvágás');
  await guest.tap('16:00');
  await guest.tap('Foglalás');
  await expect(guest.heading('Írd be a kódot')).toBeVisible();
  expect(codesTo(server, phone)).toBe(2);
});

test('the keyboard alone books, in the dark, through a mistake in each field', async ({
  guest,
  page,
  salon,
  server,
}) => {
  const phone = newPhone();
  const {keyboard} = page;
  async function tabTo(target) {
    await target.waitFor();
    await expect(async () => {
      await keyboard.press('Tab');
      expect(await target.evaluate(node => node.matches(':focus'))).toBe(true);
    }).toPass({intervals: [0]});
  }
  await page.emulateMedia({colorScheme: 'dark'});
  await page.setViewportSize({width: 1280, height: 800});
  await guest.open(salon.slug);
  await tabTo(guest.service('Hajvágás'));
  await keyboard.press('Space');
  await expectFits(page);
  await tabTo(guest.button('Tovább'));
  await keyboard.press('Enter');
  await tabTo(guest.day(TODAY));
  await keyboard.press('ArrowRight');
  await tabTo(guest.button('9:15'));
  await expectFits(page);
  await keyboard.press('Enter');

  await tabTo(guest.field('Mobilszám'));
  await keyboard.type(`${phone.slice(0, -1)}\n`);
  await expect(guest.field('Teljes név')).toHaveAccessibleDescription(/kinek/);
  await keyboard.type('Török Éva\n\n');
  await expect(guest.field('Mobilszám')).toHaveAccessibleDescription(
    /nem érvényes/,
  );
  await expectFits(page);
  await keyboard.type(`${phone.slice(-1)}\n`);

  const codeField = guest.field('Hatjegyű kód');
  await expect(codeField).toBeFocused();
  const code = await server.lastCode(phone);
  await keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(codeField).toHaveAccessibleDescription(/Ez a kód nem jó/);
  await keyboard.type(code);
  await expect(guest.heading(CONFIRMED)).toBeFocused();
  expect(await salon.stored('bookings')).toMatchObject([
    {date: '2027-03-04', time: '09:15'},
  ]);
});

test('taps made before the script has arrived are not lost', async ({
  guest,
  page,
  salon,
  server,
}) => {
  await patch(server, salon, 'services/colour', {category: 'Festés'});
  const script = new Promise(resolve =>
    page.route('**/page.js', resolve, {times: 1}),
  );
  await page.goto(`${server.url}/site/${salon.slug}`, {waitUntil: 'commit'});
  await guest.tap(page.getByText('Hajfestés'));
  await guest.tap(guest.service('Szárítás'));
  await (await script).continue();
  await expect(page.getByRole('status')).toContainText('19 000 Ft');

  await page.route('**/page.js', route => route.abort(), {times: 1});
  await guest.open(salon.slug);
  await guest.chooseServices('Hajvágás');
  await expect(guest.times().last()).toHaveText('17:15');
});

test('a long horizon opens further, and a full diary gets a kind word', async ({
  guest,
  salon,
  server,
}) => {
  await salon.owner.call('settings.update', {horizonDays: 120});
  await guest.open(salon.slug);
  await guest.chooseServices('Hajvágás');
  await guest.tap('További napok');
  await expect(guest.day('2027-05-03')).toBeChecked();
  await expect(guest.day('2027-05-03')).toBeInViewport();

  await patch(server, salon, `staff/${salon.owner.id}`, {hours: []});
  await guest.page.reload();
  await expect(guest.heading('Most nincs szabad időpont')).toBeVisible();
});
