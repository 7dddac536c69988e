import {expectAccessible} from './support/app';
import {diaryOf} from './support/diary';
import {expect, test} from './support/fixtures';

test('a booking shows its history, and is cancelled alone or with its series', async ({
  app,
  page,
  salon,
}) => {
  const {card, stored, holdChanges} = diaryOf(app, salon);
  const input = await salon.bookingInput({
    serviceIds: ['cut', 'colour'],
    recurrence: {intervalWeeks: 1, count: 3},
  });
  const {bookings: series} = await salon.owner.call('booking.create', input);
  const manager = await salon.addMember({role: 'manager'});
  await salon.update(series[0], {time: '11:00'}, manager);
  await app.signIn(salon.owner);
  await app.tap(card(series[0]).getByText('Kata N.'));

  await expect(app.text('11:00–13:15')).toBeVisible();
  await expect(app.text('20 000 Ft')).toBeVisible();
  await expect(app.group('Előzmények')).toContainText(
    /Áthelyezve.*szerda 10:00.*Szabó Anna · 2027\. márc\. 3\. 8:0\d.*Beírva.*Kovács Rita/,
  );
  await expectAccessible(page);

  for (const [action, title] of [
    ['Szerkesztés', 'Foglalás szerkesztése'],
    ['Áthelyezés', 'Áthelyezés'],
  ]) {
    await app.tap(action);
    await expect(page.getByRole('heading', {level: 1})).toHaveText(title);
    await app.tap('Vissza');
  }

  const sheet = app.dialog('Foglalás lemondása');
  await app.tap('Lemondás');
  await app.tap(page.getByRole('radio', {name: 'A vendég megbetegedett'}));
  await app.tapIn(sheet, 'Lemondás');
  await expect(app.text('Ok: A vendég megbetegedett')).toBeVisible();

  const other = await salon.addClient({fullName: 'Oláh Bea'});
  await salon.book({clientId: other.id, time: '11:00'});
  await app.tap(app.text('Utolsó lépés visszavonása'));
  const warning = page.getByRole('dialog').last();
  await expect(warning).toContainText('11:00–11:45');
  await app.tap(warning.getByRole('button').last());
  await expect(app.group('Előzmények')).toContainText(
    'Visszavonva, újra: visszaigazolva',
  );

  await app.open(`foglalas-adatai?bookingId=${series[1].id}`);
  await app.tap('Lemondás');
  await app.tap(page.getByRole('radio', {name: 'Ez és a következők'}));
  await app.field('Más ok').fill('Elköltözik');
  const release = await holdChanges();
  await app.tapIn(sheet, 'Lemondás');
  await salon.update(series[1], {note: 'Fotót hoz'});
  release();
  await app.tap('Újratöltés');
  await expect(page.getByText('Fotót hoz')).toBeAttached();
  await app.tapIn(sheet, 'Lemondás');
  await expect(app.text('2 alkalom lemondva')).toBeVisible();
  const cancelled = {status: 'cancelled', reason: 'Elköltözik'};
  expect(await Promise.all(series.map(stored))).toMatchObject([
    {status: 'confirmed'},
    cancelled,
    cancelled,
  ]);

  await app.open('foglalas-adatai?bookingId=nincs/ilyen');
  await expect(app.text('Ezt a foglalást nem találjuk')).toBeVisible();
});
