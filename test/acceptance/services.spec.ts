import {sortBy} from 'es-toolkit';
import {expectAccessible} from './support/app';
import {driveBookingPage} from './support/bookingPage';
import {expect, test} from './support/fixtures';
import {loseCall, onNextCall} from './support/network';
import {centreOf, pointersOf} from './support/pointers';
import {answer, openSetting, row} from './support/sheets';

test.use({hasTouch: true});

const storedOrder = async salon =>
  sortBy(await salon.stored('services'), ['sortOrder']).map(({name}) => name);

/** The cards keep their places in the page, and are moved by their styles. */
async function shownOrder(page) {
  const cards = await page.getByTestId('service').evaluateAll(all =>
    all.map(card => ({
      top: card.getBoundingClientRect().top,
      name: /\p{L}[\p{L} ]*/u.exec(card.innerText)[0],
    })),
  );
  return sortBy(cards, ['top']).map(({name}) => name);
}

async function dragOver(page, pointer, name, other) {
  const handleOf = hasText =>
    page.getByTestId('service').filter({hasText}).getByTestId('drag-handle');
  const measured = (card, side, options?) =>
    expect.poll(
      async () => (await handleOf(card).boundingBox())[side],
      options,
    );

  await handleOf(name).hover();
  const target = await centreOf(handleOf(other));
  // A lifted card grows, and the one under it makes way. A list that has only
  // just appeared has yet to measure itself, and lets no card be lifted.
  let isDown = false;
  await expect(async () => {
    if (isDown) await pointer.up();
    await pointer.down(await centreOf(handleOf(name)));
    isDown = true;
    await measured(name, 'width', {timeout: 2000}).toBeGreaterThan(45);
  }).toPass();
  await pointer.moveTo({...target, y: target.y - 10});
  await measured(other, 'y').toBeGreaterThan(target.y);
  await pointer.up();
  await measured(name, 'width').toBe(44);
}

test('check 6: a service dragged to the top comes first in New booking and on the public page', async ({
  app,
  page,
  salon,
  server,
}) => {
  async function expectOrder(...names) {
    await expect.poll(() => storedOrder(salon)).toEqual(names);
    await expect.poll(() => shownOrder(page)).toEqual(names);
  }
  await app.signIn(salon.owner);
  await openSetting(app, 'Szolgáltatások');
  const {finger, mouse} = await pointersOf(page);
  await dragOver(page, mouse, 'Hajfestés', 'Hajvágás');
  await expectOrder('Hajfestés', 'Hajvágás', 'Szárítás');

  await app.tap('Rendezés nyilakkal');
  await app.tap('Hajvágás: feljebb');
  await expectOrder('Hajvágás', 'Hajfestés', 'Szárítás');
  await expectAccessible(page);
  await app.tap('Kész');

  await dragOver(page, finger, 'Szárítás', 'Hajvágás');
  const order = ['Szárítás', 'Hajvágás', 'Hajfestés'];
  await expectOrder(...order);

  await onNextCall(page, 'service.reorder', loseCall);
  await dragOver(page, mouse, 'Hajfestés', 'Szárítás');
  await expect(app.text('A mentéshez csatlakozz az internethez')).toBeVisible();
  await expectOrder(...order);

  await app.open('foglalas');
  await expect(
    page.getByRole('group', {name: 'Szolgáltatások'}).getByRole('checkbox'),
  ).toContainText(order);
  const guest = driveBookingPage(page, server);
  await guest.open(salon.slug);
  await expect(guest.serviceNames()).toHaveText(order);
});

test('a service is added with a gap, edited, archived and restored', async ({
  app,
  page,
  salon,
}) => {
  const toggle = name => page.getByRole('switch', {name}).click();
  await app.signIn(salon.owner);
  await openSetting(app, 'Szolgáltatások');
  await app.tap('Új szolgáltatás');
  await app.field('Megnevezés').fill('Melír');
  await app.field('Ár').fill('22 000,-');
  await app.field('Kategória').fill('Festés');
  await toggle('Kezdőár');
  await toggle('Van hatóideje');
  await app.field('Hatóidő').fill('40');
  await app.tap('Takarítás utána: több');
  await app.tap('Mentés');
  const misfit = app.text('A hatóidő előtt és után is maradjon munka.');
  await expect(misfit).toBeVisible();
  await app.field('Időtartam').fill('120');
  await expect(misfit).toBeHidden();
  await expectAccessible(page);

  await app.tap('Vissza');
  await answer(app, 'Elveted a módosításokat?', 'Mégse');
  await app.tap('Mentés');
  const card = row(page, 'Melír');
  await expect(card).toContainText(/22\s000\sFt-tól2 óra · Festés.*40 perc/);

  await card.click();
  await toggle('Online foglalható');
  await toggle('Van hatóideje');
  await app.tap('Mentés');
  await expect(card).toContainText('Online nem foglalható');

  await card.click();
  await app.tap('Archiválás');
  await app.tap('Visszaállítás: Melír');
  await expect(card).toBeVisible();
  expect(await salon.stored('services')).toContainEqual(
    expect.objectContaining({name: 'Melír', gapMin: 0, cleanupMin: 5}),
  );
});
