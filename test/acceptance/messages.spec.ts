import {at, TODAY} from '../fakes/clock';
import {FRIDAY} from '../support/guest';
import {sentByJob, withoutLink} from '../support/messages';
import {expectAccessible} from './support/app';
import {driveBookingPage} from './support/bookingPage';
import {expect, test} from './support/fixtures';

const bookingTexts = page =>
  page.getByRole('group', {name: 'SMS-ek a vendégnek'}).getByRole('listitem');

test('check 4: a request waits, the staff hear of it, and confirming it texts the guest', async ({
  app,
  context,
  page,
  salon,
  server,
}) => {
  await salon.owner.call('settings.update', {autoConfirm: false});
  await app.signIn(salon.owner);
  await app.tap('Értesítések');
  await expect(app.text('Nincs értesítésed')).toBeVisible();

  const guest = driveBookingPage(await context.newPage(), server);
  const phone = await guest.book(salon, {date: FRIDAY});
  await expect(guest.heading('Foglalási kérelmedet megkaptuk')).toBeVisible();
  expect(await salon.stored('bookings')).toMatchObject([{status: 'pending'}]);
  expect(await sentByJob(server, 'push')).toMatchObject([
    {
      to: salon.owner.id,
      title: 'Új foglalási kérelem',
      text: 'Török Éva: márc. 5., péntek 14:00, Hajvágás',
    },
  ]);

  await expect(app.text('1 olvasatlan')).toBeVisible();
  await expectAccessible(page);
  await app.tap(/Új foglalási kérelem/);
  await expect(app.text('amikor válaszolsz a kérelmére')).toBeVisible();
  await app.tap('Jóváhagyás');
  await expect(bookingTexts(page)).toHaveText([
    /Visszaigazolás.*Ütemezve/,
    /Emlékeztető.*holnap 14:00.*Ütemezve/,
  ]);

  const [text] = await sentByJob(server);
  expect(text.to).toBe(phone);
  await expect(bookingTexts(page).first()).toContainText('Elküldve');
  await guest.page.goto(text.text.split(' ').at(-1));
  await expect(guest.heading('Időpontodat visszaigazoltuk')).toBeVisible();
  await expect.poll(() => salon.stored('inbox')).toMatchObject([{read: true}]);
});

test('check 5: a booking three hours ahead gets only the two-hour reminder', async ({
  app,
  page,
  salon,
}) => {
  const client = await salon.addClient();
  await salon.owner.call('settings.update', {reminderOffsetsMin: [1440, 120]});
  await app.signIn(salon.owner);
  await app.open(
    `foglalas?clientId=${client.id}&serviceIds=cut&date=${TODAY}&time=11:00`,
  );
  await app.tap('Mentés');
  await app.tap(app.text('Kata N.').first());

  await expect(bookingTexts(page)).toHaveText([
    /Visszaigazolás.*Ütemezve/,
    /Emlékeztető.*ma 9:00.*Ütemezve/,
  ]);
  const queue = await salon.stored('notifications');
  expect(queue.filter(({kind}) => kind === 'reminder')).toMatchObject([
    {status: 'queued', dueAt: at(TODAY, '09:00')},
  ]);

  await salon.owner.call('client.update', {
    id: client.id,
    changes: {smsOptIn: false},
    seen: {smsOptIn: true},
  });
  await expect(bookingTexts(page).last()).toHaveText(
    /Nem küldjük el.*nem kérnek SMS-t/,
  );
});

test('the owner sees what texts cost, and sends a failed one herself', async ({
  app,
  page,
  salon,
  server,
}) => {
  server.context.settings().smsAllowance = 3;
  await app.signIn(salon.owner);
  await app.tab('Beállítások');
  await app.tap(/^Üzenetek/);
  await expect(app.text('0 / 3 SMS')).toBeVisible();
  await expect(app.text(/^1 SMS$/)).toHaveCount(6);
  await expectAccessible(page);

  await app.tap(page.getByRole('switch', {name: 'Minden ékezet megtartása'}));
  const preview = await app.text('Időpontodat visszaigazoltuk').textContent();
  await salon.book({date: '2027-03-04', time: '10:30'});
  const [{text}] = await sentByJob(server);
  expect(withoutLink(text)).toBe(withoutLink(preview));

  const {id: clientId, phone} = await salon.addClient();
  await salon.book({clientId});
  await server.runSender();
  await app.tap('Vissza');
  await app.tap('Értesítések, 2 olvasatlan');
  await app.tap('Mind olvasott');
  await expect(app.text('olvasatlan')).toBeHidden();
  await app.tap(/Elfogyott a havi SMS-keret/);
  await expect(app.text('3 / 3 SMS')).toBeVisible();

  await app.tap('Vissza');
  await page.evaluate(() => (window.open = url => void (window.opened = url)));
  await app.tap('Küldés a telefonomról');
  await expect
    .poll(() => page.evaluate(() => decodeURIComponent(window.opened)))
    .toContain(`sms:${phone}?&body=Tincs Szalon: Időpontodat visszaigazoltuk`);
  await app.tap(/Nem ment el a visszaigazoló SMS/);
  await expect(bookingTexts(page)).toHaveText([
    /Nem ment el.*Elfogyott a havi SMS-keret/,
  ]);
  await expectAccessible(page);
});
