import {expectAccessible} from './support/app';
import {expect, test} from './support/fixtures';
import {loseCall, onNextCall} from './support/network';

test('sign-in survives a typo, a lost connection and a wrong code', async ({
  app,
  page,
  salon,
  server,
}) => {
  const contact = app.field('E-mail-cím vagy mobilszám');
  await app.open('adatvedelem');
  await app.tap('Vissza');
  await contact.fill('rita@');
  await app.tap('Kód küldése');
  await expect(
    app.text('Érvényes e-mail-címet vagy mobilszámot'),
  ).toBeVisible();
  await expectAccessible(page);

  await onNextCall(page, 'requestCode', loseCall);
  await contact.fill(salon.owner.contact.toUpperCase());
  await contact.press('Enter');
  await expect(app.text('Nem értük el a szervert')).toBeVisible();
  await app.tap('Újrapróbálás');

  await app.field('Hatjegyű kód').waitFor();
  const code = await server.lastCode(salon.owner.contact);
  await app.field('Hatjegyű kód').fill(code === '000000' ? '111111' : '000000');
  await expect(app.text('Ez a kód nem jó')).toBeVisible();
  await app.field('Hatjegyű kód').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page).toHaveURL(/\/app\/ma$/);

  await app.tab('Naptár');
  await expect(page).toHaveURL(/\/app\/naptar/);
  await page.reload();
  await expect(
    page.getByRole('tab', {name: 'Naptár', selected: true}),
  ).toBeVisible();
});
