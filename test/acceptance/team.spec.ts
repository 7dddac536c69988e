import {newEmail, newPhone} from '../support/apiClient';
import {GATEWAY_DOWN} from '../support/messages';
import {expectAccessible} from './support/app';
import {expect, test} from './support/fixtures';
import {answer, openSetting, row, typeTime} from './support/sheets';

const storedAnna = async salon =>
  (await salon.stored('staff')).find(({name}) => name.endsWith('Anna'));

test('check 9: Anna appears as invited, with the hours of the salon', async ({
  app,
  page,
  salon,
  server,
}) => {
  const contact = app.field('Mobilszám vagy e-mail-cím');
  await app.signIn(salon.owner);
  await app.open('csapat');
  await app.tap('Meghívás');
  await app.field('Név').fill('Anna');
  await contact.fill(salon.owner.contact.toUpperCase());
  await app.tap('Meghívó küldése');
  await expect(app.text('már van munkatársad vagy meghívottad')).toBeVisible();
  await expectAccessible(page);

  server.context.sms.send = async () => GATEWAY_DOWN;
  await contact.fill(newPhone());
  await app.tap('Meghívó küldése');
  await expect(app.text('nem sikerült elküldeni')).toBeVisible();

  const email = newEmail();
  await contact.fill(email);
  await app.tap('Meghívó küldése');
  const card = page.getByRole('button', {name: 'Anna'});
  await expect(card).toContainText('Meghívva');
  await expect(card).toContainText('H–P 9:00–18:00');
  expect(server.outbox.at(-1).to).toBe(email);
  await expectAccessible(page);

  await app.tap(card);
  await app.tap('Visszavonás');
  await answer(app, 'Visszavonod a meghívót?', 'Visszavonás');
  await expect(app.text('Többen dolgoztok?')).toBeVisible();
});

test('the owner sets up a member, and at her removal takes over her guest', async ({
  app,
  page,
  salon,
}) => {
  const anna = await salon.addMember();
  await salon.book({staffId: anna.id});
  await app.signIn(salon.owner);
  await openSetting(app, 'Csapat');
  await app.tap(page.getByRole('button', {name: 'Szabó Anna'}));
  await expectAccessible(page);

  await app.tap(row(page, 'Munkaidő'));
  await app.tap(page.getByRole('switch', {name: 'Váltott hetek'}));
  await app.tap(page.getByRole('radio', {name: 'jövő hét'}));
  await app.tap(row(page, 'Hétfő'));
  await app.tap('Szünet hozzáadása');
  await typeTime(app, 'Munkaidő kezdete', '19:00');
  await expect(app.text('A vége legyen később')).toBeVisible();
  await typeTime(app, 'Munkaidő kezdete', '13:00');
  await expect(app.text('A szünet legyen a munkaidőn belül')).toBeVisible();
  await app.tap('Szünet törlése');
  await app.tap(page.getByRole('checkbox', {name: 'kedd'}));
  await app.tap('Kész');
  await expectAccessible(page);
  await app.tap('Mentés');
  await expect(row(page, 'Munkaidő')).toContainText(
    '„B” hét: H–K 13:00–18:00, Sze–P 9:00–18:00',
  );

  await app.tap(row(page, 'Szolgáltatások'));
  await app.tap(page.getByRole('checkbox', {name: 'Hajfestés'}));
  await app.tap('Egyéni ár és idő: Hajvágás');
  await app.field('Egyéni ár').fill('7.500');
  await app.tap('Kész');
  await expectAccessible(page);
  await app.tap('Mentés');

  await app.tap(page.getByRole('switch', {name: 'Bevétel'}));
  await app.tap('Adatok szerkesztése');
  await app.tap(page.getByRole('radio', {name: 'Lila'}));
  await app.tap('Mentés');
  await expect
    .poll(() => storedAnna(salon))
    .toMatchObject({
      color: 4,
      permissions: {viewRevenue: true, seeAllBookings: false},
      serviceIds: ['blow', 'cut'],
      ownTerms: [{serviceId: 'cut', priceHuf: 7500, durationMin: null}],
    });

  await app.tap('Eltávolítás a csapatból');
  await answer(app, 'Eltávolítod a csapatból?', 'Eltávolítás');
  await app.tap('Átadás: Rita K.');
  await app.tap('Kész');
  await expect(app.text('Többen dolgoztok?')).toBeVisible();
  expect(await salon.stored('bookings')).toMatchObject([
    {staffId: salon.owner.id},
  ]);
});

test('she joins as a manager, and her device drops what a demotion and a removal take', async ({
  app,
  page,
  salon,
}) => {
  const {owner} = salon;
  const anna = {id: 'anna', name: 'Szabó Anna', contact: newPhone()};
  await owner.call('staff.invite', {...anna, role: 'manager'});
  await owner.call('absence.set', {
    id: 'ill',
    staffId: owner.id,
    kind: 'sick',
    fromDate: '2027-03-04',
    toDate: '2027-03-04',
  });
  const owners = page.getByTestId(`booking-${(await salon.book()).id}`);
  await app.signIn(anna);
  await expect(owners).toBeVisible();
  await openSetting(app, 'Beosztás');
  const ownersThursday = row(page, 'Kovács Rita, márc. 4.');
  await expect(ownersThursday).toHaveAccessibleName(/Betegség/);
  await expect(app.text('36 óra munka')).toContainText('0,8 óra foglalt');

  await owner.call('staff.setAccess', {id: anna.id, role: 'staff'});
  await expect(ownersThursday).toHaveAccessibleName(/Távol/);
  await expect(app.text('36 óra munka')).not.toContainText('foglalt');

  const herDay = row(page, 'Szabó Anna, márc. 3.');
  await app.tap(herDay);
  await app.tap('Idő kihúzása');
  await answer(app, 'Távollét', 'Mentés');
  await expect(herDay).toHaveAccessibleName(/9:00–12:00, 13:00–18:00/);
  await app.tap(row(page, 'Elfoglalt'));
  await answer(app, 'Távollét', 'Törlés');
  await expect(herDay).toHaveAccessibleName(/9:00–18:00/);

  await app.tap('Vissza');
  await expect(row(page, 'Beosztás')).toBeVisible();
  await expect(row(page, 'Csapat')).toHaveCount(0);
  await app.tab('Vendégek');
  await expect(app.text('Még nincs vendéged')).toBeVisible();
  await app.tab('Ma');
  await expect(owners).toHaveCount(0);

  await owner.call('staff.remove', {id: anna.id});
  await expect(page.getByRole('tab')).toHaveCount(0);
});
