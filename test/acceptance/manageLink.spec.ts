import {FRIDAY, verifiedGuest} from '../support/guest';
import {expectAccessible} from './support/app';
import {expect, test} from './support/guestFixtures';

test('the link in her text lets a guest see, move and cancel the booking', async ({
  guest,
  page,
  salon,
  server,
}) => {
  await salon.book({date: FRIDAY});
  await server.runSender();
  const [url] = /http\S+\/f\/[\w-]{16}/.exec(server.outbox.at(-1).text);
  const response = await page.goto(url);
  expect(response.headers()).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
  expect(await response.text()).not.toMatch(/Kata|\+36/);
  await expectAccessible(page);

  await guest.tap(guest.link('Áthelyezés'));
  await guest.tap(guest.day('2027-03-08'));
  await guest.tap('9:00');
  await salon.book({date: '2027-03-08', time: '09:00'});
  await guest.tap('Áthelyezés');
  await expect(page.getByRole('alert')).toContainText('épp elkelt');
  await expect(guest.times().first()).toHaveText('9:45');
  await guest.tap('9:45');
  await guest.tap('Áthelyezés');
  await expect(page.getByText('A foglalást áthelyeztük')).toBeVisible();

  const href = await guest.link('Hozzáadás a naptárhoz').getAttribute('href');
  const file = await page.request.get(server.url + href);
  expect(file.headers()['content-type']).toContain('text/calendar');
  expect(await file.text()).toContain(
    'DTSTART:20270308T084500Z\r\nDTEND:20270308T093000Z',
  );

  await guest.tap(guest.link('Lemondás'));
  await expectAccessible(page);
  await guest.tap('Mégse');
  await guest.tap(guest.link('Lemondás'));
  await guest.tap('Lemondás');
  await expect(guest.heading('Foglalás lemondva')).toBeVisible();
  await page.reload();
  await expect(guest.heading('Foglalás lemondva')).toBeVisible();
  await guest.tap(guest.link('Új időpont foglalása'));
  await expect(guest.service('Hajvágás')).toBeVisible();
});

test("past the deadline the link gives the salon's phone instead", async ({
  guest,
  salon,
  server,
}) => {
  await server.db.doc(`salons/${salon.id}`).update({phone: '+3662123456'});
  const {link} = await (await verifiedGuest(server, salon)).book();
  server.clock.set(FRIDAY, '08:00');
  await guest.open(`f/${link}?lepes=lemondas`);
  await expect(guest.link('Hívás: +36 62 123 456')).toHaveAttribute(
    'href',
    'tel:+3662123456',
  );
  await expect(guest.page.getByText(/^(Lemondás|Áthelyezés)$/)).toHaveCount(0);
});
