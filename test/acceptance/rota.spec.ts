import {countBy} from 'es-toolkit';
import {toClockTime} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';
import {sentByJob} from '../support/messages';
import {expectAccessible} from './support/app';
import {driveBookingPage} from './support/bookingPage';
import {expect, test} from './support/fixtures';
import {loseCall, onNextCall} from './support/network';
import {answer, openSetting, row, typeTime} from './support/sheets';

test('check 7: a manager closes next Monday, so it has no slots and the calendar says why', async ({
  app,
  page,
  salon,
  server,
}) => {
  await app.signIn(await salon.addMember({role: 'manager'}));
  await openSetting(app, 'Rendkívüli nyitvatartás');
  await app.tap('Új rendkívüli nap');
  await app.tap(row(page, 'Első nap'));
  await app.tap(page.getByRole('radio', {name: '2027. márc. 8., hétfő'}));
  await app.field('Ok').fill('Továbbképzés');
  await app.tap('Mentés');
  await expect(row(page, 'márc. 8., hétfő')).toContainText('Továbbképzés');

  await app.tap('Zárva: márc. 15., hétfő');
  await expect(row(page, 'márc. 15., hétfő')).toContainText('1848');
  await expectAccessible(page);

  await app.open('naptar?date=2027-03-08');
  await expect(app.text('Zárva · Továbbképzés')).toBeVisible();

  const guest = driveBookingPage(page, server);
  await guest.open(salon.slug);
  await guest.chooseServices('Hajvágás');
  await expect(guest.day('2027-03-09')).toBeEnabled();
  await expect(guest.day('2027-03-08')).toBeDisabled();
  await expect(guest.day('2027-03-15')).toBeDisabled();
});

test('the sick morning: nine bookings are settled in eleven taps, and each guest gets a text', async ({
  app,
  page,
  salon,
  server,
}) => {
  const anna = await salon.addMember();
  for (let hour = 9; hour < 18; hour++) {
    await salon.book({staffId: anna.id, time: toClockTime(hour * 60)});
  }
  await salon.book({time: '11:30', serviceIds: ['colour', 'blow']});
  server.clock.set(TODAY, '08:05');
  await server.runSender();
  await app.signIn(salon.owner);
  await openSetting(app, 'Beosztás');
  await expect(app.text('45 óra munka · 6,8 óra foglalt')).toBeVisible();
  await expectAccessible(page);

  app.taps = 0;
  await app.tap(row(page, 'Szabó Anna, márc. 3.'));
  await app.tap('Betegség bejelentése');
  await answer(app, 'Távollét', 'Mentés');
  await expect(app.text('9 foglalás vár megoldásra')).toBeVisible();
  await expectAccessible(page);

  await app.tap('6 foglalás átadása munkatársnak');
  await answer(app, 'Átadsz 6 foglalást?', 'Átadás');
  await expect(app.text('3 foglalás vár megoldásra')).toBeVisible();
  await app.tap(app.button('Más megoldás').first());
  await app.tap('Lemondás');
  await answer(app, 'Foglalás lemondása', 'Lemondás');
  await app.tap('Mind áthelyezése');
  await answer(app, 'Áthelyezel 2 foglalást?', 'Áthelyezés');
  await app.tap('Kész');
  await expect(row(page, 'Szabó Anna, márc. 3.')).toHaveAccessibleName(
    /Betegség/,
  );
  expect(app.taps).toBe(11);

  const hers = (await salon.stored('bookings')).filter(
    ({staffId}) => staffId === anna.id,
  );
  expect(
    hers.map(({date, time, status}) => `${date} ${time} ${status}`).sort(),
  ).toEqual([
    '2027-03-03 11:00 cancelled',
    '2027-03-04 12:00 confirmed',
    '2027-03-04 13:00 confirmed',
  ]);
  server.clock.set(TODAY, '08:20');
  const texts = countBy(await sentByJob(server), ({to}) => to);
  expect(Object.values(texts)).toEqual(Array(9).fill(1));
});

test('shorter hours list a booking of any date, and a lost connection loses none', async ({
  app,
  page,
  salon,
}) => {
  await salon.book({date: '2027-03-04', time: '16:00'});
  await salon.book({
    date: '2027-09-06',
    time: '16:00',
    clientId: (await salon.addClient({phone: null})).id,
  });
  await salon.book({date: '2027-09-06', time: '17:00'});
  await app.signIn(salon.owner);
  await app.open('csapat');

  await app.tap('Beosztás');
  await app.tap(row(page, 'Kovács Rita, márc. 4.'));
  await app.tap('Munkaidő csak erre a napra');
  await typeTime(app, 'Munkaidő vége', '13:00');
  await answer(app, 'Munkaidő csak erre a napra', 'Mentés');
  await app.tap('Áthelyezés: márc. 4. 12:15');
  await app.tap('Visszavonás');
  await app.tap('Áthelyezés: márc. 4. 12:15');
  await app.tap('Kész');
  await app.tap('Vissza');

  await app.tap(page.getByRole('button', {name: 'Kovács Rita (te)'}));
  await app.tap(row(page, 'Munkaidő'));
  await app.tap(row(page, 'Hétfő'));
  await app.tap(page.getByRole('radio', {name: 'Szabadnap'}));
  await app.tap('Kész');
  await app.tap('Mentés');
  await expect(app.text('2 foglalás vár megoldásra')).toBeVisible();

  await onNextCall(page, 'booking.setStatus', loseCall);
  for (const result of ['csatlakozz az internethez', 'Nem kap SMS-t, szólj']) {
    await app.tap('Mind lemondása');
    await answer(app, 'Lemondasz 2 foglalást?', 'Lemondás');
    await expect(app.text(result)).toBeVisible();
  }
  await app.tap('Kész');
  await expect(row(page, 'Munkaidő')).toContainText('K–P 9:00–18:00');
});
