import {newEmail} from '../support/apiClient';
import {expectAccessible} from './support/app';
import {column, pointAt, tapGap} from './support/calendar';
import {diaryOf} from './support/diary';
import {expect, test} from './support/fixtures';
import {centreOf, pointersOf} from './support/pointers';

test.use({hasTouch: true});

const columns = page => page.getByTestId('calendar-grid').getByRole('group');
const landing = page => page.getByTestId('calendar-grid').getByRole('status');

async function hold(page, pointer, point) {
  await pointer.down(point);
  await landing(page).waitFor();
}

async function greyHours(dayColumn) {
  const {height} = await dayColumn.boundingBox();
  const grey = await dayColumn
    .getByTestId('shade-closed')
    .evaluateAll(shades =>
      shades.reduce((sum, shade) => sum + shade.offsetHeight, 0),
    );
  return Math.round((grey / height) * 11);
}

test('check 1: a new salon gives its owner its hours and greys the weekend', async ({
  app,
  page,
  server,
}) => {
  await app.signIn({contact: newEmail()});
  await app.field('A szalon neve').fill('Tincs Szalon');
  await app.tap(app.radio('Fodrászat'));
  await app.field('Település').fill('Szeged');
  await app.field('A te neved').fill('Kovács Rita');
  await app.tap('Szalon létrehozása');
  await page.waitForURL(/szolgaltatasok/);
  const {docs} = await server.db.collectionGroup('staff').get();
  expect(docs[0].data().hours.filter(day => day.isWorking)).toMatchObject(
    [1, 2, 3, 4, 5].map(weekday => ({weekday, from: '09:00', to: '18:00'})),
  );

  await app.open('naptar?view=week');
  await expect(columns(page)).toHaveCount(7);
  const week = await columns(page).all();
  expect(await Promise.all(week.map(greyHours))).toEqual([
    2, 2, 2, 2, 2, 11, 11,
  ]);
  const sunday = await week[6].boundingBox();
  expect(Math.round(sunday.x + sunday.width)).toBe(390);
  await expectAccessible(page);
});

test('check 8: a member sees only her own column, and swipes through her days', async ({
  app,
  page,
  salon,
}) => {
  const {block} = diaryOf(app, salon);
  const anna = await salon.addMember();
  const others = await salon.book();
  const own = await salon.book({time: '11:00'}, anna);
  await salon.owner.call('exceptionDay.set', {
    date: '2027-03-04',
    closed: true,
    reason: 'Leltár',
  });
  await app.signIn(anna);
  await app.open(`naptar?staffId=${salon.owner.id}&date=tegnap`);

  await expect(block(own)).toBeVisible();
  await expect(block(others)).toHaveCount(0);
  await expect(columns(page)).toHaveCount(1);

  const {finger, mouse} = await pointersOf(page);
  await finger.swipe({x: 330, y: 600}, {x: 90, y: 610});
  await expect(app.text('Zárva · Leltár')).toBeVisible();
  expect(await greyHours(columns(page))).toBe(11);
  await finger.swipe({x: 90, y: 600}, {x: 330, y: 610});
  const onBlock = await centreOf(block(own));
  await mouse.swipe(onBlock, {...onBlock, x: 380});
  await expect(page).toHaveURL(/naptar.*date=2027-03-02/);

  const strip = await centreOf(
    page.getByRole('radiogroup', {name: 'A hét napjai'}),
  );
  await finger.swipe(strip, {...strip, x: 20});
  await expect(app.radio('2027. márc. 9., kedd')).toBeChecked();
  await app.tap('Dátum választása');
  await app.tap(app.radio('2027. márc. 25., csütörtök'));
  await app.tap(app.radio('Hét'));
  await page.waitForURL(/view=week/);
  await page.reload();
  await expect(app.text('márc. 22–28.')).toBeVisible();
  await app.tap('Ma');
  await expect(page).not.toHaveURL(/date=/);
  await block(own).tap();
  await expect(page).toHaveURL(/foglalas-adatai/);
});

test('the next page waits out of reach, stays current, and opens without a request', async ({
  app,
  page,
  salon,
}) => {
  const {block} = diaryOf(app, salon);
  const todays = await salon.book();
  await app.signIn(salon.owner);
  await app.tab('Naptár');
  const tomorrows = await salon.book({date: '2027-03-04'});
  const waiting = page.getByTestId(`block-${tomorrows.id}`);
  await expect(waiting).toBeAttached();
  await expect(block(tomorrows)).toHaveCount(0);
  await waiting.focus();
  await expect(waiting).not.toBeFocused();

  // The two lie at the same spot, and a tap reaches the one in sight.
  await block(todays).tap();
  await expect(page).toHaveURL(new RegExp(todays.id));
  await app.tap('Vissza');

  const asked = [];
  page.on('request', request => asked.push(request.method()));
  await app.tap('Következő nap');
  await expect(page).toHaveURL(/date=2027-03-04/);
  await expect(block(todays)).toHaveCount(0);
  expect(asked).not.toContain('POST');
  await block(tomorrows).tap();
  await expect(page).toHaveURL(new RegExp(tomorrows.id));
});

test('bookings are dragged by mouse and by touch, warned about and put back', async ({
  app,
  page,
  salon,
}) => {
  const {block, stored} = diaryOf(app, salon);
  for (const name of ['Anna', 'Bea', 'Cili', 'Dia', 'Emma']) {
    await salon.owner.call('staff.add', {id: name, name});
  }
  const booking = await salon.book({time: '09:40'});
  const saved = () => expect.poll(() => stored(booking));
  await salon.book({staffId: 'Bea', time: '12:00'});
  await app.signIn(salon.owner);
  await app.tab('Naptár');
  await block(booking).waitFor();
  await expectAccessible(page);
  const {finger, mouse} = await pointersOf(page);
  const pickUp = async pointer =>
    hold(page, pointer, await centreOf(block(booking)));

  await pickUp(mouse);
  await mouse.moveTo(await pointAt(column(page, 'Anna'), '11:25'));
  await expect(landing(page)).toHaveText('11:00–11:45');
  await mouse.up();
  await saved().toMatchObject({staffId: 'Anna', time: '11:00'});
  await app.tap('Visszavonás');
  await expect(app.text('Visszakerült a helyére')).toBeVisible();
  await saved().toMatchObject({
    staffId: salon.owner.id,
    time: '09:40',
  });

  await pickUp(finger);
  await finger.moveTo(await pointAt(column(page, 'Bea'), '12:40'));
  await finger.up();
  await expect(page.getByRole('dialog')).toContainText(
    'Nagy Kata (12:00–12:45)',
  );
  await app.tap('Mégse');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(column(page).getByRole('button')).toHaveAccessibleName(
    /9:40–10:25/,
  );

  await pickUp(finger);
  await finger.moveTo({...(await centreOf(block(booking))), x: 385});
  await expect
    .poll(async () => (await column(page, 'Emma').boundingBox()).x)
    .toBeLessThan(300);
  await finger.up();
  await saved().toMatchObject({staffId: 'Emma', time: '09:40'});

  await test.step('a swipe scrolls the columns, and past the last turns the page', async () => {
    await finger.swipe({x: 300, y: 640}, {x: 100, y: 640});
    await expect(page).toHaveURL(/date=2027-03-04/);
    await finger.swipe({x: 60, y: 640}, {x: 380, y: 640});
    await expect(app.button('Kovács Rita')).toBeInViewport();
    await expect(page).toHaveURL(/date=2027-03-04/);
  });

  await test.step('at a desk a mouse drags to another day without holding', async () => {
    await page.setViewportSize({width: 1280, height: 800});
    await app.open('naptar?view=week');
    const thursday = column(page, 'Anna', 'márc. 4., csütörtök');
    await expect(thursday).toBeInViewport();
    await mouse.swipe(
      await centreOf(block(booking)),
      await pointAt(thursday, '14:22'),
    );
    await saved().toMatchObject({
      staffId: 'Anna',
      date: '2027-03-04',
      time: '14:00',
    });
    await block(booking).hover();
    await page.mouse.wheel(-2000, 0);
    await expect(page).toHaveURL(/date=2027-03-0[12]/);
  });
});

test('a developing gap can be booked, time blocked, and no booking goes missing', async ({
  app,
  page,
  salon,
}) => {
  const {block} = diaryOf(app, salon);
  const {owner} = salon;
  await owner.call('service.create', {
    id: 'roots',
    name: 'Tőfestés',
    durationMin: 90,
    priceHuf: 12000,
    gapStartMin: 20,
    gapMin: 45,
  });
  await owner.call('staff.add', {id: 'anna', name: 'Anna'});
  await salon.book({serviceIds: ['roots']});
  const leftBehind = await salon.book({staffId: 'anna'});
  await owner.call('staff.remove', {id: 'anna'});
  await app.signIn(owner);
  await app.tab('Naptár');
  await expect(block(leftBehind)).toBeVisible();

  await tapGap(app, column(page), '10:25');
  await expect(app.button('Kezdés: 10:20')).toBeVisible();
  await app.tap('Vissza');

  const {finger} = await pointersOf(page);
  await hold(page, finger, await pointAt(column(page), '12:05'));
  await finger.moveTo(await pointAt(column(page), '13:20'));
  await finger.up();
  await app.tap('Mentés');
  await app.tap('Elfoglalt, 12:00–13:30');
  await expect(page.getByRole('dialog', {name: 'Távollét'})).toContainText(
    'Törlés',
  );
  await app.tap('Bezárás');

  await app.tap('Következő nap');
  await expect(columns(page)).toHaveCount(1);
  await app.tap('Idő kihúzása');
  await app.tap('Mentés');
  await expect(app.button('Elfoglalt, 12:00–13:00')).toBeVisible();

  await test.step('the page is where she left it after a visit to the list', async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 200);
    const top = async () => (await columns(page).boundingBox()).y;
    await expect.poll(top).toBeLessThan(0);
    await app.tap('Foglalások listája');
    await app.tap('Vissza');
    await expect.poll(top).toBeLessThan(0);
  });
});
