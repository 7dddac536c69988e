import {readFile} from 'node:fs/promises';
import iconv from 'iconv-lite';
import {guestList, recordsIn} from '../support/files';
import {expectAccessible} from './support/app';
import {expect, test} from './support/fixtures';
import {loseAnswer, onEachCall} from './support/network';

async function chooseFile(app, button, name, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  const buffer = Buffer.from(content);
  await (
    await chooser
  ).setFiles({name, mimeType: 'application/octet-stream', buffer});
}

async function download(app, button) {
  const started = app.page.waitForEvent('download');
  await app.tap(button);
  const file = await started;
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

const SPREADSHEET = [
  'Vendégeim 2027;;;',
  'Keresztnév;Vezetéknév;Telefon;Fontos',
  'Éva;Szőke;6301234567;PPD-allergia',
  'Ödön;Fűzi;3,62077E+10;',
  'Kata;Nagy;06 70 111 2222;Latex',
  'Futár;Pizza;06 20 999 8888;',
  ';;06 20 333 4444;',
].join('\r\n');

test('a spreadsheet is previewed, corrected, imported, exported and known again', async ({
  app,
  page,
  salon,
}) => {
  const kata = await salon.addClient({phone: '+36701112222'});
  await salon.book({clientId: kata.id});
  const radio = name => page.getByRole('radio', {name});
  await app.signIn(salon.owner);
  await app.tab('Vendégek');
  await app.tap('Vendégek importálása');

  await chooseFile(app, 'Fájl kiválasztása', 'lista.csv', '%PDF-1.7');
  await expect(app.text('PDF-ből nem')).toBeVisible();
  await expectAccessible(page);

  await chooseFile(
    app,
    'Fájl kiválasztása',
    'lista.csv',
    iconv.encode(SPREADSHEET, 'windows-1250'),
  );
  const eva = page.getByTestId('import-row-3');
  await expect(eva).toContainText('Szőke Éva+36 30 123 4567');
  await expect(eva).toContainText('Fontos: PPD-allergia');
  await expect(page.getByTestId('import-row-4')).toContainText('lekerekítette');
  await expectAccessible(page);

  await app.tap(page.getByRole('checkbox', {name: 'Pizza Futár'}));
  await app.tap('Oszlopok');
  await app.tap(page.getByRole('button', {name: 'Fontos:'}));
  await app.tap(radio('Figyelmeztetés'));
  await app.tap('Kész');
  await app.tap(radio('Kiegészítés'));
  await expect(page.getByTestId('import-row-5')).toContainText('Nagy Kata');
  await app.tap(radio('Hibás'));
  await expect(page.getByTestId('import-row-7')).toContainText(
    'Hiányzik a név',
  );

  await app.tap('3 vendég importálása');
  await expect(app.text('3 vendég importálva')).toBeVisible();
  await app.tap('Vendégek megnyitása');
  await expect(app.text('Fűzi Ödön')).toBeVisible();

  await app.tab('Beállítások');
  await app.tap(page.getByRole('button', {name: 'Adatok exportálása'}));
  const clients = await download(app, 'Vendégek mentése');
  expect(clients.name).toBe('tincs-szalon-vendegek-2027-03-03.xlsx');
  expect(await recordsIn(clients.bytes)).toMatchObject([
    {'Teljes név': 'Fűzi Ödön', Jegyzetek: 'Telefon: 3,62077E+10'},
    {'Teljes név': 'Nagy Kata', Figyelmeztetés: 'Latex'},
    {Telefonszám: '+36301234567', Figyelmeztetés: 'PPD-allergia'},
  ]);
  await app.tap('Időszak: Minden év');
  await app.tap(radio('2027'));
  const bookings = await download(app, 'Foglalások mentése');
  expect(await recordsIn(bookings.bytes)).toMatchObject([
    {Vendég: 'Nagy Kata', 'Ár (Ft)': 6000},
  ]);
  await expect(app.text('1 foglalás exportálva')).toBeVisible();
  await expectAccessible(page);

  await app.open('importalas');
  await chooseFile(app, 'Fájl kiválasztása', clients.name, clients.bytes);
  await expect(radio('Meglévő')).toContainText('3');
  await expect(app.button('Nincs kit importálni')).toBeDisabled();
});

test('an import that loses an answer shows how far it got, and goes on', async ({
  app,
  page,
  salon,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await app.signIn(salon.owner);
  await app.open('importalas');
  await chooseFile(app, 'Fájl kiválasztása', 'sok.csv', guestList(600));
  await expect(app.button('Telefon: Telefonszám')).toBeVisible();
  await expectAccessible(page);

  let chunks = 0;
  await onEachCall(page, 'client.import', route =>
    ++chunks === 2 ? loseAnswer(route) : route.continue(),
  );
  await app.tap('600 vendég importálása');
  await expect(app.text('Az importálás megszakadt')).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: 'Az importálás állása'}),
  ).toHaveAttribute('aria-valuenow', '250');
  await expectAccessible(page);

  await app.tap('Folytatás');
  await expect(app.text('600 vendég importálva')).toBeVisible();
  expect(await salon.owner.call('export.clients', {})).toMatchObject({
    count: 600,
    next: null,
  });
});
