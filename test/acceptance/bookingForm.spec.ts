import {sortBy} from 'es-toolkit';
import {driveApp, expectAccessible} from './support/app';
import {column, tapGap} from './support/calendar';
import {expect, test} from './support/fixtures';
import {loseAnswer, onNextCall} from './support/network';
import {row} from './support/sheets';

const service = (page, name) =>
  page.getByRole('checkbox', {name: new RegExp(`^${name}`)});
const summary = page => page.getByRole('status', {name: 'Összesítés'});
const diary = async salon =>
  sortBy(await salon.stored('bookings'), ['start', 'createdAt']);

test('check 2: two services add up, and a known guest is booked in five taps', async ({
  app,
  page,
  salon,
}) => {
  await salon.addClient({
    fullName: 'Török Éva',
    phone: '+36301234567',
    warning: 'PPD-allergia',
  });
  await app.signIn(salon.owner);
  await app.tab('Naptár');

  await tapGap(app, column(page), '10:05');
  await app.tap('Mentés');
  await expect(app.text('Válassz vendéget.')).toBeVisible();
  await expect(app.text('Válassz legalább egy szolgáltatást.')).toBeVisible();
  await app.tap('Török Éva');
  await expect(app.text('PPD-allergia')).toBeVisible();
  await app.tap(service(page, 'Hajvágás'));
  await app.tap(service(page, 'Hajfestés'));
  await expect(summary(page)).toHaveText(
    /20\s000\sFt · 2 óra 15 perc.*10:00–12:15/,
  );
  await expectAccessible(page);
  await app.button('Mentés').dblclick();
  await expect(row(page, 'Éva T., 10:00–12:15')).toBeVisible();
  expect(await diary(salon)).toMatchObject([
    {
      totalDurationMin: 135,
      totalPriceHuf: 20000,
      end: '2027-03-03T11:15:00.000Z',
    },
  ]);

  app.taps = 0;
  await tapGap(app, column(page), '13:05');
  await app.tap(page.getByRole('searchbox'));
  await page.keyboard.type('eva torok');
  await app.tap(row(page, 'Török Éva'));
  await app.tap(service(page, 'Mint legutóbb'));
  await app.tap('Mentés');
  await expect(row(page, 'Éva T., 13:00–15:15')).toBeVisible();
  expect(app.taps).toBe(5);

  await test.step('a new guest at an odd minute, over another, at her own price', async () => {
    await app.tap('Új foglalás');
    await page.getByRole('searchbox').fill('török panni 06 30 123 4567');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toContainText(
      /már van kartonja.*Török Éva/,
    );
    await app.tap('Felvétel új vendégként');
    await app.tap(service(page, 'Hajvágás'));
    await expect(
      page
        .getByRole('group', {name: 'Szabad időpontok: Ma'})
        .getByRole('radio'),
    ).toHaveText(['9:00', '12:15', '15:15', '16:00', '17:00']);
    await app.tap('Hajvágás: ár és idő módosítása');
    await app.field('Ár').fill('4.500');
    await app.tap('Kész');
    for (const typed of ['23:30', '940']) {
      await app.tap(row(page, 'Kezdés'));
      await app.field('Pontos idő').fill(typed);
      await page.keyboard.press('Enter');
      await app.tap('Mentés');
      await expect(
        app.text(
          typed === '940' ? 'Ez az időpont már foglalt' : 'Nézd át: kezdés',
        ),
      ).toBeVisible();
    }
    await expect(page.getByRole('dialog')).toContainText(
      'Török Éva (10:00–12:15)',
    );
    await app.tap('Mentés így is');
    await expect(row(page, 'Panni T., 9:40–10:25')).toBeVisible();
    expect((await diary(salon))[0]).toMatchObject({
      clientName: 'Török Panni',
      totalPriceHuf: 4500,
    });
  });
});

test('a walk-in takes three taps, goes to a free member and gets a card later', async ({
  page,
  salon,
  server,
}) => {
  const anna = await salon.addMember();
  const {clientId} = await salon.book({time: '10:00'});
  server.clock.set('2027-03-03', '10:07');
  const app = await driveApp(page, server);
  await app.signIn(salon.owner);

  await app.tap('Beeső vendég');
  await app.tap(service(page, 'Hajvágás'));
  await app.tap('Mentés');
  await expect(page).toHaveURL(/\/ma$/);
  expect(app.taps).toBe(3);
  const [, walkIn] = await diary(salon);
  expect(walkIn).toMatchObject({
    staffId: anna.id,
    status: 'arrived',
    source: 'walkin',
    clientId: null,
    time: expect.stringMatching(/^10:(0[7-9]|1[0-2])$/),
  });

  await app.open(`foglalas-adatai?bookingId=${walkIn.id}`);
  await app.tap('Kartonhoz kapcsolás');
  await app.tap('Nagy Kata');
  await app.tap('Mentés');
  await expect
    .poll(async () => (await diary(salon))[1].clientId)
    .toBe(clientId);
});

test('check 10: a series lists its clash and skips it, then moves from one on', async ({
  app,
  page,
  salon,
}) => {
  await salon.book({date: '2027-03-17', time: '10:30'});
  const {id} = await salon.addClient({fullName: 'Török Éva'});
  const series = async () =>
    (await diary(salon)).filter(({seriesId}) => seriesId);
  const starts = async () =>
    (await series()).map(({date, time}) => `${date} ${time}`);
  await app.signIn(salon.owner);

  await app.open(
    `foglalas?clientId=${id}&serviceIds=cut,gone&time=10:00&date=2027-02-30`,
  );
  await app.tap(page.getByRole('switch', {name: 'Ismétlődő foglalás'}));
  await expect(app.text('4 alkalom, az utolsó: 2027. márc. 24.')).toBeVisible();
  await app.tap('Mentés');
  await expect(page.getByRole('dialog')).toContainText(
    /márc\. 17\..*Nagy Kata \(10:30–11:15\)/,
  );
  expect(await starts()).toEqual([]);
  await app.tap('A többi mentése');
  await expect(app.text('3 foglalás elmentve')).toBeVisible();
  expect(await starts()).toEqual([
    '2027-03-03 10:00',
    '2027-03-10 10:00',
    '2027-03-24 10:00',
  ]);

  await app.open(`foglalas?mode=move&bookingId=${(await series())[1].id}`);
  await app.tap(
    page
      .getByRole('group', {name: 'márc. 11.'})
      .getByRole('radio', {name: '14:00'}),
  );
  await expectAccessible(page);
  await app.tap('Mentés');
  await app.tap(row(page, 'Ez és a következők'));
  await expect
    .poll(starts)
    .toEqual(['2027-03-03 10:00', '2027-03-11 14:00', '2027-03-25 14:00']);
});

test('lost replies and a conflict neither double a booking nor lose a word', async ({
  app,
  page,
  salon,
}) => {
  const {id} = await salon.addClient();
  const offline = app.text('A mentéshez csatlakozz az internethez');
  await app.signIn(salon.owner);

  await app.open(`foglalas?clientId=${id}&serviceIds=cut&time=10:00`);
  await summary(page).waitFor();
  await onNextCall(page, 'booking.create', loseAnswer);
  await app.tap('Mentés');
  await expect(offline).toBeVisible();
  await app.tap('Mentés');
  await expect(app.text('Elmentve: márc. 3., szerda 10:00')).toBeVisible();
  expect(await diary(salon)).toHaveLength(1);

  await app.open(`foglalas?clientId=${id}&serviceIds=cut&time=12:00`);
  await summary(page).waitFor();
  await onNextCall(page, 'booking.create', loseAnswer);
  await app.tap('Mentés');
  await expect(offline).toBeVisible();
  await app.field('Megjegyzés').fill('Rövidre');
  await app.tap('Mentés');
  await app.tap('Megnyitás');
  const [, saved, ...more] = await diary(salon);
  expect(more).toEqual([]);
  await expect(page).toHaveURL(new RegExp(`foglalas-adatai.*${saved.id}`));

  await app.open(`foglalas?bookingId=${saved.id}`);
  await app.field('Megjegyzés').fill('Frufru is');
  await salon.update(saved, {time: '15:00'});
  await app.tap('Vissza');
  await app.tap('Mégse');
  await app.tap('Mentés');
  await expect(
    app.text('A foglalás közben megváltozott. Töltsd újra.'),
  ).toBeVisible();
  await app.tap('Újratöltés');
  await expect(summary(page)).toContainText('15:00–15:45');
  await app.tap('Mentés');
  await expect
    .poll(async () => (await diary(salon))[1])
    .toMatchObject({time: '15:00', note: 'Frufru is'});
});
