import {chunk, range} from 'es-toolkit';
import {salonScope} from '../../functions/src/data/salonScope';
import {newClient} from '../../src/domain/clients/cards';
import {addDays, DAY_MS} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';
import {sampleBooking} from '../fakes/sampleBooking';
import {driveApp} from './support/app';
import {diaryOf} from './support/diary';
import {expect} from './support/fixtures';
import {storedText, test} from './support/line';
import {answer} from './support/sheets';

/**
 * What Firestore bills for this traffic: each document, one for a sum or an
 * empty answer, and the staff record that each rule and each call looks up.
 */
function billedReads(traffic) {
  const all = pattern => traffic.match(pattern) ?? [];
  const documents = traffic.split('"documentChange"').slice(1);
  const answered = new Set(
    documents.flatMap(text => /"targetIds":\D*(\d+)/.exec(text)?.[1] ?? []),
  );
  const queries = all(/addTarget|POST \S+:runAggregationQuery/g).length;
  // The rule for her own preferences looks nothing up.
  const guarded = queries - all(/documents%2Fusers/g).length;
  const lookUps = guarded + all(/POST \/staffApi/g).length;
  return documents.length + (queries - answered.size) + lookUps;
}

/** Stays on the app's origin, where its storage can be read. */
const closeApp = app => app.open('favicon.svg');

test('reopening costs at most 30 reads, even straight after an import', async ({
  app,
  page,
  salon,
  server,
  line,
}) => {
  const {data} = salonScope(server.context, salon.id);
  for (const numbers of chunk(range(500), 250)) {
    const batch = server.db.batch();
    for (const number of numbers) {
      const ids = {id: `n${number}`, salonId: salon.id};
      const card = {...ids, fullName: `Vendég ${number}`};
      const date = addDays(TODAY, 1 + (number % 60));
      batch.set(data.clients.doc(ids.id), newClient(card, server.clock.now()));
      batch.set(
        data.bookings.doc(ids.id),
        sampleBooking({...ids, date, staffId: salon.owner.id}),
      );
    }
    await batch.commit();
  }
  const lastSynced = async () =>
    /"lastSyncedAt":(\d+)/.exec(await storedText(page))?.[1];

  await app.signIn(salon.owner);
  await expect.poll(lastSynced).toBeDefined();
  await closeApp(app);
  expect(billedReads(line.takeTraffic())).toBeGreaterThan(1000);

  const first = await lastSynced();
  await app.open();
  await expect.poll(lastSynced).not.toBe(first);
  expect(billedReads(line.takeTraffic())).toBeLessThanOrEqual(30);
});

test('the mirror mends itself, and holds only what its owner may see', async ({
  app,
  page,
  salon,
  server,
  line,
}) => {
  const {card} = diaryOf(app, salon);
  const stored = () => expect.poll(() => storedText(page));
  const anna = await salon.addMember({role: 'manager'});
  const ritas = await salon.book();
  const bea = await salon.addClient({fullName: 'Oláh Bea'}, anna);
  const annas = await salon.book({clientId: bea.id}, anna);
  await app.signIn(salon.owner);
  await stored().toContain('Nagy Kata');

  await test.step('a damaged row costs a resync', async () => {
    line.cut();
    await storedText(page, {'mirror/clients/0': '[{"id":"torn'});
    await page.reload();
    await expect(app.text('Az első betöltéshez internet kell')).toBeVisible();
    line.mend();
    await expect(card(ritas)).toBeVisible();
    await stored().toContain('"fullName":"Nagy Kata"');
  });

  await test.step('after a long absence, what has left no trace goes too', async () => {
    const gone = await salon.addClient({fullName: 'Tóth Lili'});
    await stored().toContain('Tóth Lili');
    await closeApp(app);
    const [head] = /^{"version".*/m.exec(await storedText(page));
    await storedText(page, {
      'mirror/head': head.replaceAll(/"since":\d+/g, '"since":1'),
    });
    await server.db.doc(`salons/${salon.id}/clients/${gone.id}`).delete();
    await app.open();
    await stored().not.toContain('Tóth Lili');
  });

  await test.step('the window moves on at midnight', async () => {
    const oldest = await salon.book({date: addDays(TODAY, -42)});
    const next = await salon.book({date: addDays(TODAY, 91)});
    await stored().toContain(oldest.id);
    await stored().not.toContain(next.id);
    await page.evaluate(day => {
      const {now} = Date;
      Date.now = () => now() + day;
    }, DAY_MS);
    await stored().toContain(next.id);
    await stored().not.toContain(oldest.id);
    await page.reload();
  });

  await test.step('signing out offline empties both tabs', async () => {
    const other = await driveApp(await page.context().newPage(), server);
    await other.open();
    await expect(diaryOf(other, salon).card(ritas)).toBeVisible();
    line.cut();
    await app.tap('Fiók');
    await app.tap('Kilépés');
    await answer(app, 'Kilépsz a fiókodból?', 'Kilépés');
    await expect(other.button('Kód küldése')).toBeVisible();
    await stored().not.toMatch(/Nagy Kata|Oláh|Tincs Szalon/);
    await other.page.close();
    line.mend();
  });

  await test.step('a demotion drops the rest of the salon', async () => {
    await app.signIn(anna);
    await stored().toContain('Nagy Kata');
    await salon.owner.call('staff.setAccess', {
      id: anna.id,
      permissions: {seeAllBookings: false, manageClients: false},
    });
    await stored().not.toContain('Kata');
    await expect(card(ritas)).toBeHidden();
    await salon.update(annas, {time: '15:00'});
    await expect(card(annas)).toContainText('15:00');
  });

  await test.step('removal leaves nothing', async () => {
    await salon.owner.call('staff.remove', {id: anna.id});
    await expect(card(annas)).toBeHidden();
    await stored().not.toMatch(/Oláh|Tincs Szalon/);
  });
});
