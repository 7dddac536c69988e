import {TODAY} from '../fakes/clock';
import {verifiedGuest} from '../support/guest';
import {driveApp, expectAccessible} from './support/app';
import {diaryOf} from './support/diary';
import {expect, test} from './support/fixtures';
import {answer} from './support/sheets';

test('an online booking appears on Today, is served, paid and booked again', async ({
  app,
  page,
  salon,
  server,
}) => {
  const {stored} = diaryOf(app, salon);
  const taken = await salon.book({date: '2027-03-24', time: '14:00'});
  await app.signIn(salon.owner);
  await expect(app.text('Szia, Rita!')).toBeVisible();
  await expect(app.text('Mára nincs foglalás')).toBeVisible();
  await expect(app.group('A következő vendég')).toContainText('márc. 24.');
  await expect(app.group('Munkatárs')).toBeHidden();

  const guest = await verifiedGuest(server, salon);
  await guest.book({date: TODAY, time: '14:00', serviceIds: ['cut', 'colour']});
  await expect(app.group('Következik')).toContainText(/14:00–16:15.*Éva T\./);
  const visit = (await salon.stored('bookings')).find(
    ({id}) => id !== taken.id,
  );

  app.taps = 0;
  await app.tapIn(app.group('Következik'), 'Megérkezett');
  await expect.poll(() => stored(visit)).toMatchObject({status: 'arrived'});
  expect(app.taps).toBe(1);
  await app.tapIn(app.group('Megérkezett'), 'Kezdés');

  app.taps = 0;
  const till = app.group('Most végzett');
  await app.tapIn(app.group('Folyamatban'), 'Befejezés');
  await app.tapIn(till, 'Újrafoglalás');
  const inWeeks = weeks =>
    app
      .dialog('Újrafoglalás')
      .getByRole('button', {name: `${weeks} hét múlva`});
  await expect(inWeeks(3)).toContainText('Nagy Kata');
  await expectAccessible(page);
  await app.tap(inWeeks(4));
  await expect(app.text('Beírva: márc. 31., szerda 14:00')).toBeVisible();
  expect(app.taps).toBe(3);
  expect(
    (await salon.stored('bookings')).filter(({date}) => date === '2027-03-31'),
  ).toMatchObject([
    {clientId: visit.clientId, time: '14:00', totalPriceHuf: 20000},
  ]);

  await app.tap(till.getByRole('radio', {name: 'Kártya'}));
  await app.tapIn(till, 'Ár, recept');
  await app.field('Hajfestés ára').fill('sok');
  await app.field('Recept').fill('7.1 + 6%, 35 perc');
  await app.tap('Mentés');
  await expect(app.text('Az árat egész forintban')).toBeVisible();
  await app.field('Hajfestés ára').fill('15.500');

  await expect.poll(() => stored(visit)).toMatchObject({payment: 'card'});
  await salon.update(await stored(visit), {payment: 'cash'});
  await answer(app, 'Ár, fizetés, recept', 'Újratöltés');
  await app.tap('Mentés');
  await expect(app.group('Kész')).toContainText(/Készpénz.*21\s500\sFt/);
  expect(await stored(visit)).toMatchObject({
    status: 'done',
    formula: '7.1 + 6%, 35 perc',
  });
});

test('a status shows at once, waits its turn, and is taken back when refused', async ({
  app,
  salon,
}) => {
  const {card, stored, holdChanges} = diaryOf(app, salon);
  const booking = await salon.book();
  await app.signIn(salon.owner);
  await card(booking).waitFor();

  let release = await holdChanges();
  await app.tapIn(card(booking), 'Megérkezett');
  await app.tapIn(app.group('Megérkezett'), 'Kezdés');
  await expect(app.group('Folyamatban')).toContainText('Kata N.');
  await salon.update(booking, {time: '11:00'});
  release();
  await expect(
    app.text('A foglalás közben megváltozott. Töltsd újra.'),
  ).toBeVisible();
  await app.tap('Újratöltés');
  await expect(app.group('Következik')).toContainText('11:00–11:45');

  release = await holdChanges();
  for (const step of ['Megérkezett', 'Kezdés', 'Befejezés']) {
    await app.tapIn(card(booking), step);
  }
  await app.tap('Visszavonás');
  await expect(app.group('Folyamatban')).toContainText('Kata N.');
  release();
  await expect(app.text('Visszavonva')).toBeVisible();
  expect(
    (await stored(booking)).history.slice(2).map(({status}) => status),
  ).toEqual(['arrived', 'in_progress', 'done', 'in_progress']);

  release = await holdChanges(route => route.abort());
  await app.tapIn(card(booking), 'Befejezés');
  await expect(app.group('Most végzett')).toBeVisible();
  release();
  await expect(app.text('A mentéshez csatlakozz az internethez')).toBeVisible();
  await expect(app.group('Folyamatban')).toContainText('Kata N.');
  await expect(app.group('Most végzett')).toBeHidden();
});

test('Today gathers requests, late guests and what earlier days left open', async ({
  page,
  salon,
  server,
}) => {
  const anna = await salon.addMember();
  const bookFor = async (client, fields) =>
    salon.book({clientId: (await salon.addClient(client)).id, ...fields});
  const late = await bookFor(
    {phone: '+36301234567', warning: 'PPD-allergia'},
    {},
  );
  const namesake = await bookFor(
    {fullName: 'Németh Kata', phone: '+36301234589'},
    {staffId: anna.id, time: '11:00'},
  );
  const yesterdays = await salon.book({date: '2027-03-02'});
  const lastYears = await salon.book({date: '2026-09-02'});
  await salon.owner.call('settings.update', {
    autoConfirm: false,
    horizonDays: 365,
  });
  const guest = await verifiedGuest(server, salon);
  await guest.book({staffId: salon.owner.id});
  await guest.book({staffId: salon.owner.id, date: '2027-10-06'});
  const requestOn = async day =>
    (await salon.stored('bookings')).find(({date}) => date === day);
  const [near, far] = await Promise.all(
    ['2027-03-05', '2027-10-06'].map(requestOn),
  );

  server.clock.set(TODAY, '10:12');
  const app = await driveApp(page, server);
  const {card, row, stored} = diaryOf(app, salon);
  await app.signIn(salon.owner);
  await expect(card(late)).toContainText(
    /1\d perc késés.*Kata N\. 67.*PPD-allergia/,
  );
  await expect(card(namesake)).toContainText('Kata N. 89');
  await expect(app.group('Foglalási kérelmek')).toContainText(
    /márc\. 5\..*okt\. 6\./,
  );
  await expect(app.text('2 korábbi foglalás nincs lezárva')).toBeVisible();
  await expectAccessible(page);

  await app.tap(page.getByRole('radio', {name: 'Anna Sz.'}));
  await expect(card(late)).toBeHidden();
  await expect(card(namesake)).toContainText('Kata N. 89');
  await app.tap(page.getByRole('radio', {name: 'Mindenki'}));

  await app.tapIn(card(far), 'Jóváhagyás');
  await app.tapIn(card(near), 'Elutasítás');
  await app.tap(page.getByRole('radio', {name: 'Előbb egyeztetni kell'}));
  await answer(app, 'Kérelem elutasítása', 'Elutasítás');
  await expect(app.group('Foglalási kérelmek')).toBeHidden();

  await app.tapIn(card(late), 'Nem jött el');
  await expect(app.group('Elmaradt')).toContainText('Nem jelent meg');

  await app.tap('Lezárás');
  await app.tapIn(row(yesterdays), 'Nem jött el');
  await app.tap('Mind kész (1)');
  await answer(app, 'Mindegyiket késznek jelölöd?', 'Befejezés');
  await expect(app.dialog('Lezáratlan foglalások')).toBeHidden();
  await expect
    .poll(() => Promise.all([far, near, yesterdays, lastYears].map(stored)))
    .toMatchObject([
      {status: 'confirmed'},
      {status: 'declined', reason: 'Előbb egyeztetni kell'},
      {status: 'no_show'},
      {status: 'done'},
    ]);
});

test('the second half of a double tap does not reach what slides under it', async ({
  app,
  salon,
}) => {
  const {card} = diaryOf(app, salon);
  const booking = await salon.book();
  await app.signIn(salon.owner);

  // Tapped from within the page, where no round trip can part the two taps.
  await card(booking)
    .getByRole('button', {name: 'Megérkezett', exact: true})
    .evaluate(async button => {
      const {right, top} = button.getBoundingClientRect();
      button.click();
      await new Promise(requestAnimationFrame);
      document.elementFromPoint(right - 20, top + 20).click();
    });
  await expect(app.group('Megérkezett')).toContainText('Kata N.');
});
