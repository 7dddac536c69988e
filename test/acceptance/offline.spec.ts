import {expectAccessible} from './support/app';
import {diaryOf} from './support/diary';
import {expect} from './support/fixtures';
import {storedText, test} from './support/line';

const BANNER = 'Offline – csak megtekintés';
const STALE = 'Az adatok most nem frissülnek';
const CONNECT_TO_SAVE = 'A mentéshez csatlakozz az internethez';

/** Runs in the page. */
function expireToken() {
  const key = Object.keys(localStorage).find(each => each.includes('authUser'));
  const user = JSON.parse(localStorage[key]);
  user.stsTokenManager.expirationTime = 1;
  localStorage[key] = JSON.stringify(user);
}

test('check 11: offline, an edit says "connect to save" and changes nothing', async ({
  app,
  page,
  salon,
  line,
}) => {
  const {card, stored} = diaryOf(app, salon);
  const booking = await salon.book();
  const before = await stored(booking);
  await app.signIn(salon.owner);
  await app.tap(card(booking).getByText('Kata N.'));

  line.cut();
  await expect(app.text(BANNER)).toBeVisible();
  await expect(app.text(/Utolsó frissítés: ma 8:0\d/)).toBeVisible();
  await app.tap('Szerkesztés');
  const drying = page.getByRole('checkbox', {name: 'Szárítás'});
  await app.tap(drying);
  await app.tap('Mentés');
  await expect(app.text(CONNECT_TO_SAVE)).toBeVisible();
  await expect(drying).toBeChecked();
  await expectAccessible(page);

  line.mend();
  await expect(app.text(BANNER)).toBeHidden();
  expect(await stored(booking)).toEqual(before);
  await app.tap('Mentés');
  await expect
    .poll(() => stored(booking))
    .toMatchObject({totalPriceHuf: 11000});
});

test('with no server and a stale token the diary opens, and later catches up', async ({
  app,
  page,
  salon,
  line,
}) => {
  const {block, card, row} = diaryOf(app, salon);
  const kata = await salon.addClient({notes: 'Latexallergia'});
  const past = await salon.book({clientId: kata.id, date: '2027-02-10'});
  await salon.setStatus(past, 'done');
  const booking = await salon.book({clientId: kata.id});
  const bea = await salon.addClient({fullName: 'Oláh Bea'});
  await app.signIn(salon.owner);
  await expect.poll(() => storedText(page)).toContain('Oláh Bea');

  line.cut();
  await page.evaluate(expireToken);
  await salon.update(booking, {time: '14:00'});
  await salon.owner.call('client.delete', {id: bea.id});
  await app.open('foglalasok');
  await expect(row(booking)).toContainText('10:00');
  await app.open();
  await expect(card(booking)).toContainText('10:00');
  await app.tab('Naptár');
  await expect(block(booking)).toBeVisible();
  await app.tab('Vendégek');
  await expect(page.getByTestId(`client-${bea.id}`)).toBeVisible();
  await app.tap(page.getByTestId(`client-${kata.id}`));
  await expect(app.text('Latexallergia')).toBeVisible();
  await expect(page.getByTestId(`treatment-${past.id}`)).toBeVisible();

  await app.open('naptar?date=2027-09-01');
  const needsServer = app.text('Ehhez internetkapcsolat kell');
  await expect(needsServer).toBeVisible();
  line.mend();
  await expect(needsServer).toBeHidden();
  await app.tab('Ma');
  await expect(card(booking)).toContainText('14:00');
  await expect.poll(() => storedText(page)).not.toContain('Oláh Bea');
});

test('a connection that hangs holds up neither the start nor a save', async ({
  app,
  page,
  salon,
  line,
}) => {
  const {card, stored} = diaryOf(app, salon);
  const booking = await salon.book();
  await app.signIn(salon.owner);
  await expect.poll(() => storedText(page)).toContain(booking.id);

  line.hang();
  await page.reload();
  await app.tapIn(card(booking), 'Megérkezett');
  await expect(app.group('Megérkezett')).toBeVisible();
  const storedMeanwhile = [];
  await expect(async () => {
    storedMeanwhile.push(await storedText(page));
    expect(await app.text(CONNECT_TO_SAVE).isVisible()).toBe(true);
  }).toPass();
  expect(storedMeanwhile.join()).not.toContain('"arrived"');
  await expect(app.group('Megérkezett')).toBeHidden();
  await expect(app.text(BANNER)).toBeVisible();

  await salon.update(booking, {time: '14:00'});
  line.mend();
  await expect(card(booking)).toContainText('14:00');
  await expect(app.text(BANNER)).toBeHidden();
  expect(await stored(booking)).toMatchObject({status: 'confirmed'});
});

test('a record that the app cannot read is not blamed on the connection, and stops no save', async ({
  app,
  salon,
  server,
}) => {
  const {card, stored} = diaryOf(app, salon);
  const booking = await salon.book();
  await app.signIn(salon.owner);
  await expect(card(booking)).toBeVisible();

  const unreadable = server.db.doc(`salons/${salon.id}/clients/newer`);
  await unreadable.set({updatedAt: 1, syncedAt: new Date()});
  await expect(app.text(STALE)).toBeVisible();
  await expect(app.text(BANNER)).toBeHidden();
  await app.tapIn(card(booking), 'Megérkezett');
  await expect.poll(() => stored(booking)).toMatchObject({status: 'arrived'});

  await unreadable.delete();
  await expect(app.text(STALE)).toBeHidden();
});

test.describe('at the desk', () => {
  test.use({serviceWorkers: 'allow'});

  test('the page itself loads with no network at all', async ({
    app,
    page,
    salon,
  }) => {
    const booking = await salon.book();
    await app.signIn(salon.owner);
    await expect.poll(() => storedText(page)).toContain(booking.id);
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));

    await page.context().setOffline(true);
    await app.open('naptar');
    await expect(diaryOf(app, salon).block(booking)).toBeVisible();
    await expect(app.text(BANNER)).toBeVisible();
    await page.context().setOffline(false);
    await expect(app.text(BANNER)).toBeHidden();
  });
});
