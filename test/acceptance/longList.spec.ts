import {range} from 'es-toolkit';
import {BLANK_DETAILS} from '../../src/domain/clients/details';
import {expect, test} from './support/fixtures';

test('a long list stays virtual under the screen in front', async ({
  app,
  page,
  salon,
}) => {
  const cards = range(150).map(n => ({
    ...BLANK_DETAILS,
    fullName: `Vendég ${n}`,
  }));
  await salon.owner.call('client.import', {cards});
  const rows = page.getByTestId(/^client-/);

  await app.signIn(salon.owner);
  await app.tab('Vendégek');
  await app.tap(app.text('Vendég 0'));
  await expect(app.button('További műveletek')).toBeVisible();
  await expect(rows.first()).toBeHidden();

  await app.tap('Szerkesztés');
  await expect(app.button('Mentés')).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});
