import sharp from 'sharp';
import {FRIDAY} from '../support/guest';
import {openSalon} from '../support/salon';
import {driveApp, expectAccessible} from './support/app';
import {expect, test} from './support/fixtures';
import {openSetting, row, typeTime} from './support/sheets';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

const storedSalon = async (server, {id}) =>
  (await server.db.doc(`salons/${id}`).get()).data();

async function choose({page}, label, option) {
  await row(page, label).click();
  await page.getByRole('radio', {name: option, exact: true}).click();
}

test('the checklist leads through settings that refuse bad input, and then goes', async ({
  app,
  page,
  salon,
  server,
}) => {
  const rival = await openSalon(server, {services: []});
  const reminder = name => page.getByRole('checkbox', {name, exact: true});
  await app.signIn(salon.owner);

  await app.tap(row(page, 'Adj meg címet'));
  await app.field('Utca, házszám').fill('Kárász utca 8.');
  await app.field('Telefonszám').fill('06 30 12');
  await app.tap('Mentés');
  await expect(app.text('Ez nem érvényes telefonszám')).toBeVisible();
  await expectAccessible(page);
  await app.field('Telefonszám').fill('06 30/123-4567');
  await app.tap('Mentés');

  await app.tap(row(page, 'Állítsd be az emlékeztetőket'));
  await app.tap(page.getByRole('radio', {name: 'Én hagyom jóvá'}));
  for (const name of ['2 óra', '3 nap', '1 óra']) await reminder(name).click();
  await expect(app.text('Legfeljebb három emlékeztetőt')).toBeVisible();
  await reminder('3 nap').click();
  await choose(app, 'Legalább ennyivel előre', '14 nap');
  await choose(app, 'Legfeljebb ennyivel előre', '7 nap');
  await app.tap('Mentés');
  await expect(app.text('Így nem maradna foglalható időpont')).toBeVisible();
  await expectAccessible(page);
  await choose(app, 'Legalább ennyivel előre', '4 óra');
  await app.tap('Mentés');

  await app.tap(row(page, 'Oszd meg a linkedet'));
  await app.tap(row(page, 'Link átírása'));
  await app.field('A link vége').fill('új tincs');
  await expect(app.text('ékezet nélküli kisbetű')).toBeVisible();
  await app.field('A link vége').fill(rival.slug);
  await expect(app.text('Ez a link már foglalt')).toBeVisible();
  await app.field('A link vége').fill('Uj-Tincs');
  await app.tap('Mentés');
  await expect(app.text(`${server.url}/site/uj-tincs`)).toBeVisible();
  const saving = page.waitForEvent('download');
  await app.tap('Mentés képként');
  const picture = sharp(await (await saving).path());
  expect(await picture.metadata()).toMatchObject({format: 'png', width: 1060});
  expect((await picture.stats()).channels[0].stdev).toBeGreaterThan(90);
  await app.tap('Link másolása');
  await app.tap('Vissza');

  await expect(app.button('Beeső vendég')).toBeVisible();
  await expect(app.text('Első lépések')).toBeHidden();
  expect(await storedSalon(server, salon)).toMatchObject({
    phone: '+36301234567',
    settings: {
      autoConfirm: false,
      reminderOffsetsMin: [1440, 120],
      minNoticeMin: 240,
      horizonDays: 7,
    },
  });
  await page.goto(`${server.url}/site/${salon.slug}`);
  await expect(page.getByText('Kárász utca 8.').first()).toBeVisible();
});

test('shorter opening hours are copied to all days, and list whom they shut out', async ({
  app,
  page,
  salon,
}) => {
  await salon.book({date: FRIDAY, time: '17:00'});
  await app.signIn(salon.owner);
  await openSetting(app, 'Nyitvatartás');
  await typeTime(app, 'Hétfő, zárás', '8');
  await expect(app.text('A vége legyen később')).toBeVisible();
  await expectAccessible(page);
  await typeTime(app, 'Hétfő, zárás', '16');
  await app.tap('9:00–16:00 minden nyitott napra');
  await app.tap('Mentés');

  await expect(page).toHaveURL(/erintett-foglalasok/);
  await expect(app.text('Kata')).toBeVisible();
  await app.tap('Vissza');
  await expect(row(page, 'Nyitvatartás')).toContainText('H–P 9:00–16:00');
});

/** Runs in the page: a browser whose user will say no when she is asked. */
function refuseNotifications() {
  let permission = 'default';
  Object.defineProperty(Notification, 'permission', {get: () => permission});
  Notification.requestPermission = async () => (permission = 'denied');
}

test('denied notifications are explained, and the look follows the account', async ({
  app,
  browser,
  page,
  salon,
  server,
}) => {
  const expectDark = ({page}) =>
    expect(page.getByRole('heading', {level: 1})).toHaveCSS(
      'color',
      'rgb(232, 237, 245)',
    );
  await page.addInitScript(refuseNotifications);
  await app.signIn(salon.owner);
  await app.tab('Beállítások');
  await app.tap('Bekapcsolás');
  await expect(app.text('Az értesítések le vannak tiltva')).toBeVisible();

  await app.tap(page.getByRole('radio', {name: 'Sötét'}));
  await expectDark(app);
  await expectAccessible(page);
  const desk = await driveApp(await browser.newPage(), server);
  await desk.signIn(salon.owner);
  await expectDark(desk);
  await desk.page.close();

  await page.route('**/google.firestore.*/**', route => route.abort());
  await page.reload();
  await expectDark(app);
});
