import {DAY_MS} from '../../src/domain/time';
import {expectAccessible} from './support/app';
import {expect, test} from './support/fixtures';
import {answer, openSetting, row} from './support/sheets';

test('a member finds her own link, leaves, misses an invitation and deletes her account', async ({
  app,
  page,
  salon,
  server,
}) => {
  const anna = await salon.addMember();
  await app.signIn(anna);
  await app.tab('Beállítások');
  await expect(row(page, 'Beosztás')).toBeVisible();
  await expect(
    row(page, '(Szolgáltatások|Nyitvatartás|Csapat|Üzenetek|Adatok)'),
  ).toHaveCount(0);
  await app.tap(row(page, 'Foglalási oldal'));
  await expect(app.text(`/${salon.slug}?munkatars=${anna.id}`)).toBeVisible();
  await expect(row(page, 'Link átírása')).toBeHidden();
  await app.tap('Vissza');

  await app.tap('Fiók');
  await expectAccessible(page);
  await app.tap(row(page.getByRole('dialog'), 'Fiókom'));
  await app.tap(row(page, 'Szalon elhagyása'));
  await answer(app, 'Elhagyod a szalont?', 'Elhagyás');
  await expect(app.button('Szalon létrehozása')).toBeVisible();
  await app.tap('Kilépés');
  await answer(app, 'Kilépsz a fiókodból?', 'Kilépés');
  await expect(app.button('Kód küldése')).toBeVisible();

  const {contact} = anna;
  await salon.owner.call('staff.invite', {
    id: 'again',
    name: 'Anna',
    role: 'staff',
    contact,
  });
  server.clock.advance(8 * DAY_MS);
  await app.signIn(anna);
  await expect(app.text('A meghívód lejárt (Tincs Szalon)')).toBeVisible();
  await app.tap('Fiók törlése');
  await answer(app, 'Törlöd a fiókodat?', 'Törlés');
  await expect(app.button('Kód küldése')).toBeVisible();
  await expect(server.context.auth.getUserByEmail(contact)).rejects.toThrow();
});

test('the owner deletes her salon by typing its name', async ({
  app,
  page,
  salon,
  server,
}) => {
  await salon.book();
  await app.signIn(salon.owner);
  await openSetting(app, 'Fiókom');
  await expectAccessible(page);
  await app.tap(row(page, 'Fiók és szalon törlése'));
  const confirmation = app.field('Megerősítésül írd be a szalon nevét');
  await confirmation.fill('igen');
  await app.tap('Végleges törlés');
  await expect(app.text('A törléshez a szalon nevét írd be.')).toBeVisible();
  await confirmation.fill('tincs szalon');
  await app.tap('Végleges törlés');

  await expect(app.text('A szalont és a fiókodat töröltük.')).toBeVisible();
  await expect(app.button('Kód küldése')).toBeVisible();
  expect(await salon.stored('clients')).toEqual([]);
  expect((await fetch(`${server.url}/site/${salon.slug}`)).status).toBe(404);
});
