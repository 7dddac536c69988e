import {expectAccessible} from './support/app';
import {expect, test} from './support/fixtures';
import {answer, openSetting} from './support/sheets';

test.use({viewport: {width: 1280, height: 800}});

test('the rail stays beside every screen, and leaves no typed text unasked', async ({
  app,
  page,
  salon,
}) => {
  const openTab = page.getByRole('tab', {selected: true});
  const question = 'Elveted a módosításokat?';
  await app.signIn(salon.owner);
  await app.tab('Naptár');
  await app.tap('Következő nap');
  await openSetting(app, 'Szalon adatai');
  await app.field('Település').fill('Makó');
  await expect(openTab).toHaveAccessibleName('Beállítások');
  await expectAccessible(page);

  await app.tab('Naptár');
  await page.getByRole('dialog', {name: question}).waitFor();
  await page.keyboard.press('Escape');
  await expect(app.field('Település')).toHaveValue('Makó');
  await expect(openTab).toHaveAccessibleName('Beállítások');

  await app.tab('Naptár');
  await answer(app, question, 'Elvetés');
  await expect(page).toHaveURL(/\/naptar\?date=2027-03-04$/);

  await app.tab('Vendégek');
  await expect(page).toHaveURL(/\/vendegek$/);
  await page.goBack();
  await expect(openTab).toHaveAccessibleName('Naptár');
  await page.reload();
  await expect(openTab).toHaveAccessibleName('Naptár');
});
