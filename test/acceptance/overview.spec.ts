import {TODAY} from '../fakes/clock';
import {FRIDAY, verifiedGuest} from '../support/guest';
import {expectAccessible} from './support/app';
import {diaryOf} from './support/diary';
import {expect, test} from './support/fixtures';
import {isCallOf, onEachCall} from './support/network';

const priced = priceHuf => ({adjustments: [{serviceId: 'cut', priceHuf}]});
const finish = async (salon, fields) =>
  salon.setStatus(await salon.book(fields), 'done');
const buttonIn = (part, name) => part.getByRole('button', {name});

function watchRequests(page) {
  const asked = [];
  page.on('request', request => {
    if (isCallOf(request, 'overview.get')) asked.push(request);
  });
  return asked;
}

test('check 12: two bookings done today make 15 000 Ft, and the figures follow', async ({
  app,
  page,
  salon,
}) => {
  const today = app.group('Ma');
  const asked = watchRequests(page);
  await app.signIn(salon.owner);
  await app.tab('Áttekintés');
  await expect(app.text('Ebben az időszakban nincs foglalás')).toBeVisible();
  await expectAccessible(page);

  await app.tab('Ma');
  const first = await finish(salon, priced(10000));
  await finish(salon, {...priced(5000), time: '11:00'});
  await expect(app.group('Kész')).toContainText(/^Kész2/);
  expect(asked).toHaveLength(1);

  await app.tab('Áttekintés');
  await expect(buttonIn(today, 'Bevétel: 15 000 Ft')).toBeVisible();
  await expect(buttonIn(today, 'Foglalás: 2')).toBeVisible();
  await expect(app.text('Bevétel munkatársanként')).toBeHidden();

  await salon.book({date: '2027-03-17'});
  await salon.update(first, priced(12000));
  await expect(buttonIn(today, 'Bevétel: 17 000 Ft')).toBeVisible();
  expect(asked).toHaveLength(3);

  await page.context().setOffline(true);
  await expect(app.text('Offline – csak megtekintés')).toBeVisible();
  await app.tap('Előző hét');
  await expect(app.text('Az áttekintéshez internet kell')).toBeVisible();
  await expect(buttonIn(today, 'Bevétel: 17 000 Ft')).toBeVisible();
  await page.context().setOffline(false);
  await expect(app.text('Ebben az időszakban nem volt foglalás')).toBeVisible();
});

test('each figure opens the bookings behind it, in any period', async ({
  app,
  page,
  salon,
  server,
}) => {
  const {row} = diaryOf(app, salon);
  const anna = await salon.addMember();
  await finish(salon, {...priced(10000), date: '2027-02-23'});
  const byCard = await salon.update(await finish(salon, {date: '2027-03-01'}), {
    payment: 'card',
  });
  const annas = await finish(salon, {staffId: anna.id, serviceIds: ['colour']});
  const unclosed = await salon.book({date: '2027-03-02'});
  const missed = await salon.setStatus(
    await salon.book({date: TODAY}),
    'no_show',
  );
  const online = {id: 'online'};
  await (await verifiedGuest(server, salon)).book({...online, date: FRIDAY});
  await app.signIn(salon.owner);
  await onEachCall(page, 'overview.get', route =>
    route.fulfill({
      status: 409,
      json: {error: {status: 'ABORTED', details: {code: 'busy'}}},
    }),
  );
  await app.tab('Áttekintés');
  await expect(app.text('A számokat nem sikerült betölteni')).toBeVisible();
  await page.unrouteAll();
  await app.tap(page.getByRole('alert').getByRole('button'));

  const revenue = page.getByTestId('revenue');
  await expect(revenue).toContainText('100%-kal több');
  await expect(revenue).toContainText('Előtte 10 000 Ft');
  await app.tap(page.getByRole('radio', {name: 'márc. 1., hétfő: 6000 Ft'}));
  await expectAccessible(page);

  const figures = app.group('Az időszak számai');
  for (const [button, bookings] of [
    [buttonIn(revenue, 'Bevétel 20 000 Ft'), [byCard, annas]],
    [buttonIn(revenue, 'hétfő: 6000 Ft'), [byCard]],
    [app.button('Átnézés'), [unclosed]],
    [buttonIn(figures, '4 Foglalás'), [byCard, annas, unclosed, online]],
    [buttonIn(figures, '6000 Ft Még várható'), [online]],
    [buttonIn(figures, '25% Online foglalás'), [online]],
    [buttonIn(figures, '1 Nem jelent meg'), [missed]],
    [buttonIn(page, 'Hajfestés 1 foglalás'), [annas]],
    [buttonIn(page, 'Szabó Anna 14 000 Ft'), [annas]],
    [buttonIn(page, 'Kártya 6000 Ft'), [byCard]],
    [buttonIn(page, 'Fizetési mód nélkül 14 000 Ft'), [annas]],
  ]) {
    await app.tap(button);
    for (const booking of bookings) await expect(row(booking)).toBeVisible();
    await expect(page.getByTestId(/^booking-row-/)).toHaveCount(
      bookings.length,
    );
    await app.tap('Vissza');
  }

  await app.tap(page.getByRole('radio', {name: 'Hónap'}));
  await app.tap('Előző hónap');
  await expect(buttonIn(revenue, 'febr. 23., kedd: 10 000 Ft')).toBeVisible();
  await app.tap('Következő oszlop');
  await expect(buttonIn(revenue, 'febr. 24., szerda: 0 Ft')).toBeVisible();
  await app.tap(buttonIn(page, 'Vissza erre a hónapra'));
  await app.tap(page.getByRole('radio', {name: 'Nap', exact: true}));
  await expect(buttonIn(revenue, 'Bevétel 14 000 Ft')).toBeVisible();
});
