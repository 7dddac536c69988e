import {expectAccessible} from './support/app';
import {diaryOf} from './support/diary';
import {expect, test} from './support/fixtures';
import {answer} from './support/sheets';

test('the list is searched, filtered and paged through years', async ({
  app,
  page,
  salon,
}) => {
  const {row} = diaryOf(app, salon);
  const anna = await salon.addMember();
  const eva = await salon.addClient({
    fullName: 'Török Éva',
    phone: '+36201112233',
  });
  const oldest = await salon.book({clientId: eva.id, date: '2023-05-03'});
  for (const date of ['2024-01-03', '2025-01-08']) {
    await salon.book({date, recurrence: {intervalWeeks: 1, count: 52}});
  }
  const paid = await salon.update(
    await salon.setStatus(await salon.book(), 'done'),
    {payment: 'card'},
  );
  const annas = await salon.book({
    clientId: eva.id,
    staffId: anna.id,
    serviceIds: ['colour'],
    date: '2027-03-04',
  });
  const distant = await salon.book({date: '2028-03-01'});
  const search = page.getByRole('searchbox');
  const choose = async (filter, role, name) => {
    await app.tap(page.getByRole('button', {name: `${filter}:`}));
    await app.tap(app.dialog(filter).getByRole(role, {name}));
  };

  await app.signIn(salon.owner);
  await app.tap('Foglalások listája');
  await expect(app.text('3 foglalás · 26 000 Ft')).toBeVisible();
  await expect(row(distant)).toBeVisible();
  await expectAccessible(page);

  for (const query of ['eva torok', '06 20 111']) {
    await search.fill(query);
    await expect(app.text('2 foglalás · 20 000 Ft')).toBeVisible();
    await expect(row(oldest)).toBeVisible();
    await search.fill('');
    await expect(row(distant)).toBeVisible();
  }

  await choose('Munkatárs', 'radio', 'Szabó Anna');
  await expect(app.text('1 foglalás · 14 000 Ft')).toBeVisible();
  await choose('Állapot', 'checkbox', 'Lemondva');
  await answer(app, 'Állapot', 'Kész');
  await expect(app.text('Nincs ilyen foglalás')).toBeVisible();
  await app.tap('Szűrők törlése');

  await choose('Időszak', 'radio', 'Korábbiak');
  await app.text('2025. dec. 31., szerda').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(row(oldest)).toBeInViewport({timeout: 500});
  }).toPass();
  await expect(app.text('105 foglalás')).toBeVisible();
  expect(await page.getByTestId(/^booking-row-/).count()).toBeLessThan(50);

  await app.open(
    'foglalasok?from=2027-03-01&to=2027-03-31&statuses=done,x&payment=card&source=y',
  );
  await expect(app.text('1 foglalás · 6000 Ft')).toBeVisible();
  await app.tap('Szűrő törlése: Kártya');
  await expect(page).not.toHaveURL(/payment/);
  await app.tap(row(paid));
  await expect(app.text('Az összeg beleszámít a bevételbe.')).toBeVisible();

  await app.open('foglalasok');
  await row(annas).waitFor();
  await page.context().setOffline(true);
  await search.fill('török');
  await expect(
    app.text('Csak a készüléken lévő foglalásokat látod'),
  ).toBeVisible();
  await expect(row(annas)).toBeVisible();
});
