import {newEmail} from '../support/apiClient';
import {expectAccessible} from './support/app';
import {driveBookingPage} from './support/bookingPage';
import {expect, test} from './support/fixtures';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

test('a new owner has her link within 12 taps, and serves the guest who books on it', async ({
  app,
  browser,
  page,
  server,
}) => {
  async function type(label, text) {
    await app.tap(app.field(label));
    await app.field(label).fill(text);
  }

  await app.signIn({contact: newEmail()});
  await type('A szalon neve', 'Gyöngy Körömstúdió');
  await app.tap(page.getByRole('radio', {name: 'Körömstúdió'}));
  await type('Település', 'Győr');
  await type('A te neved', 'Fehér Gyöngyi');
  await expect(app.text('Ez a link szabad.')).toBeVisible();
  await expectAccessible(page);
  await app.tap('Szalon létrehozása');

  await app.tap(page.getByRole('checkbox', {name: 'Körömdíszítés'}));
  await type('Géllakk ára', 'sok');
  await expect(app.text('Az árat egész forintban add meg')).toBeVisible();
  await app.field('Géllakk ára').fill('9.500');
  await expectAccessible(page);
  await app.tap('Tovább 6 szolgáltatással');

  await app.tap('Link másolása');
  expect(app.taps).toBeLessThanOrEqual(12);
  await expect(app.text('Link kimásolva')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${server.url}/site/gyongy-koromstudio`);
  await expectAccessible(page);
  await app.tap('Tovább a mai napra');
  await expect(app.text('Még 2 lépés, és kész a szalonod.')).toBeVisible();

  const guest = driveBookingPage(await browser.newPage(), server);
  await guest.book(
    {slug: link.split('/').at(-1)},
    {services: [/^Géllakk \d/, 'Körömdíszítés'], time: '14:00'},
  );
  await expect(guest.heading('Időpontodat visszaigazoltuk')).toBeVisible();
  await guest.page.close();

  await expect(app.group('Következik')).toContainText('Éva T.');
  for (const [step, leadsTo] of [
    ['Megérkezett', 'Megérkezett'],
    ['Kezdés', 'Folyamatban'],
    ['Befejezés', 'Kész'],
  ]) {
    await app.tap(step);
    await expect(app.group(leadsTo)).toContainText('Éva T.');
  }

  const stored = async () =>
    (await server.db.collectionGroup('bookings').get()).docs[0].data();
  await expect.poll(stored).toMatchObject({
    status: 'done',
    totalDurationMin: 90,
    totalPriceHuf: 11000,
  });
  await page.reload();
  await expect(app.group('Kész')).toContainText('Éva T.');
});
