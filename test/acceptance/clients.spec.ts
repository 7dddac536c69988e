import {readFile} from 'node:fs/promises';
import {addDays} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';
import {uploadPhoto} from '../support/images';
import {driveApp, expectAccessible} from './support/app';
import {expect, test} from './support/fixtures';
import {loseAnswer, onNextCall} from './support/network';

/** Rows are recycled, so their order in the page is not the one on screen. */
const readDownwards = rows =>
  rows.evaluateAll(all =>
    all
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(row => row.textContent)
      .join(),
  );

async function chooseFromMenu(app, name) {
  await app.tap('További műveletek');
  await app.page.getByRole('button', {name}).click();
}

test('cards are made, found and edited, and no edit is lost to another', async ({
  app,
  page,
  salon,
}) => {
  await app.signIn(salon.owner);
  await app.tab('Vendégek');
  await expect(app.text('Még nincs vendéged')).toBeVisible();
  await expect(app.button('Vendégek importálása')).toBeVisible();

  await app.tap('Új vendég');
  await app.field('Név').fill('Török Éva');
  await app.field('Telefonszám').fill('06 30 123');
  await app.tap('Mentés');
  await expect(app.text('Ez nem érvényes telefonszám')).toBeVisible();
  await expectAccessible(page);

  // The card is saved but the answer is lost, and she types on before retrying.
  await app.field('Telefonszám').fill('06 30/123-4567');
  await onNextCall(page, 'client.create', loseAnswer);
  await app.tap('Mentés');
  await expect(app.text('A mentéshez csatlakozz')).toBeVisible();
  await app.field('Figyelmeztetés').fill('Latexallergia');
  await app.tap('Mentés');
  await expect(app.text('A naptárban: Éva T.')).toBeVisible();
  await expect(app.text('Latexallergia')).toBeVisible();

  const [{id}] = await salon.stored('clients');
  await app.tap('Szerkesztés');
  await app.field('Jegyzetek').fill('Frufrut szeretne.');
  await salon.book({clientId: id});
  await salon.owner.call('client.update', {
    id,
    changes: {notes: 'Késni szokott.', preferences: 'Zöld tea'},
    seen: {notes: '', preferences: ''},
  });
  await app.tap('Mentés');
  const choice = page.getByRole('dialog', {name: 'Közben más is írt'});
  await expect(choice.getByRole('radio')).toHaveCount(3);
  await choice.getByRole('button', {name: 'Mentés'}).click();
  await expect(app.button('Szerkesztés')).toBeVisible();
  expect(await salon.stored('clients')).toMatchObject([
    {notes: 'Késni szokott.\nFrufrut szeretne.', preferences: 'Zöld tea'},
  ]);

  for (const fullName of ['Csaba Réka', 'Cukor Lili', 'Ács Petra']) {
    await salon.addClient({fullName, phone: null});
  }
  await app.tap('Vissza');
  const rows = page.getByTestId(/^client-/).filter({visible: true});
  const search = page.getByRole('searchbox');
  await expect
    .poll(() => readDownwards(rows))
    .toMatch(/Ács.*Cukor.*Csaba.*Török/);
  await expectAccessible(page);
  await page.getByRole('radio', {name: 'Új 1'}).click();
  await expect(rows).toHaveText([/Török Éva.*Jön: ma/]);
  await page.getByRole('radio', {name: 'Mind 4'}).click();
  await search.fill('reka cs');
  await expect(rows).toHaveText([/Csaba Réka/]);
  await search.press('Enter');
  await expect(app.text('A naptárban: Réka Cs.')).toBeVisible();
  await app.tap('Vissza');

  await search.fill('török panni');
  await app.tap('Felvétel új vendégként');
  await app.field('Telefonszám').fill('+36301234567');
  await app.tap('Mentés');
  await expect(app.text('Török Éva (+36 30 123 4567) már')).toBeVisible();
  await app.tap('Mégis új karton');
  await expect(page.getByRole('heading', {name: 'Török Panni'})).toBeVisible();
});

test('a card shows her history, offers free times, books again and is exported', async ({
  app,
  page,
  salon,
  context,
}) => {
  const {id: clientId} = await salon.addClient({notes: '<b>Őszül</b> & fél'});
  const visits = [];
  for (let count = 1; count <= 12; count++) {
    const date = addDays(TODAY, -28 * count);
    visits.push(
      await salon.setStatus(
        await salon.book({clientId, date, serviceIds: ['colour']}),
        'done',
      ),
    );
  }
  const oldest = await salon.update(visits.at(-1), {formula: '7.1 + 6%'});
  await uploadPhoto(salon.owner, {clientId, bookingId: oldest.id});
  await salon.book({clientId, date: '2027-09-01'});
  await salon.book({time: '09:00'});

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.signIn(salon.owner);
  await app.open(`vendeg?clientId=${clientId}`);
  const treatments = page.getByTestId(/^treatment-/);
  await expect(treatments).toHaveCount(10);
  await expect(app.text('szept. 1., szerda 10:00')).toBeVisible();
  await expect(app.text('Kb. 4 hetente jár')).toBeVisible();
  await expect(app.group('Költés')).toContainText('168 000 Ft');
  await salon.update(visits[0], {
    adjustments: [{serviceId: 'colour', priceHuf: 16000}],
  });
  await expect(app.group('Költés')).toContainText('170 000 Ft');
  await app.tap('Régebbi kezelések');
  await expect(treatments).toHaveCount(12);
  await expect(treatments.last()).toContainText('7.1 + 6%');
  await expect(
    treatments.last().getByRole('button', {name: 'Fotó'}),
  ).toBeVisible();
  await expectAccessible(page);

  await app.tap('Szabad időpontok');
  await app.tap('Másolás');
  await expect(app.text('Üzenet kimásolva')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Szia! A legközelebbi szabad időpontjaim: ma 9:45, 13:00 vagy 16:00; holnap 9:00, 13:00 vagy 16:00; márc. 5., péntek 9:00, 13:00 vagy 16:00. Melyik lenne jó neked?',
  );

  const downloading = page.waitForEvent('download');
  await chooseFromMenu(app, 'Adatai exportálása');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('vendegkarton-nagy-kata.html');

  await app.tap('Újrafoglalás');
  await expect(
    page.getByRole('checkbox', {name: /^Hajfestés/, checked: true}),
  ).toBeVisible();

  await page.goto('about:blank');
  await page.setContent(await readFile(await download.path(), 'utf8'));
  await expect(page.getByText('<b>Őszül</b> & fél')).toBeVisible();
  await expect(page.getByText('7.1 + 6%')).toBeVisible();
  await expect(page.getByRole('heading', {level: 3})).toHaveCount(13);
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 40);
});

test('a merge and a deletion reach the device of a member who sees only her own', async ({
  app,
  page,
  salon,
  server,
  browser,
}) => {
  const anna = await salon.addMember();
  const first = await salon.addClient({notes: 'Teát kér.'});
  const second = await salon.addClient({fullName: 'Kata Nagy'}, anna);
  await salon.addClient({fullName: 'Ács Petra'});
  await salon.setStatus(await salon.book({clientId: first.id}), 'done');
  await salon.setStatus(await salon.book({clientId: second.id}, anna), 'done');
  await salon.book({clientId: second.id, date: '2027-03-10'}, anna);

  const hers = await driveApp(await browser.newPage(), server);
  await hers.signIn(anna);
  await hers.tab('Vendégek');
  const herRows = hers.page.getByTestId(/^client-/).filter({visible: true});
  await expect(herRows).toHaveText([/Kata Nagy/]);

  await app.signIn(salon.owner);
  await app.tab('Vendégek');
  await app.text('Kata Nagy').click();
  await chooseFromMenu(app, 'Kartonok összevonása');
  await app.text('Nagy Kata').click();
  await page.getByRole('radio', {name: 'Nagy Kata'}).click();
  await expectAccessible(page);
  await app.tap('Összevonás');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Összevonás'})
    .click();
  await expect(app.group('Költés')).toContainText('12 000 Ft');

  await expect(herRows).toHaveText([/Nagy Kata/]);
  await hers.text('Nagy Kata').click();
  await expect(hers.text('Teát kér.')).toBeVisible();
  await expect(hers.page.getByTestId(/^treatment-/)).toHaveCount(1);
  await expect(hers.text(/Költés|nem érhetők el/)).toHaveCount(0);
  await expect(hers.button('További műveletek')).toHaveCount(0);

  await chooseFromMenu(app, 'Vendég törlése');
  await expect(page.getByRole('dialog', {name: 'Végleg törlöd'})).toContainText(
    'márc. 10., szerda 10:00 · Hajvágás',
  );
  await app.tap('Törlés');
  await expect(page.getByRole('radio', {name: 'Mind 1'})).toBeVisible();

  await hers.tap('Vissza a vendégekhez');
  await expect(hers.text('Még nincs vendéged')).toBeVisible();
  await hers.page.close();
});
