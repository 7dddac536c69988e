import {randomUUID} from 'node:crypto';
import {fakerHU as faker} from '@faker-js/faker';
import {range, sumBy} from 'es-toolkit';
import {TODAY} from '../fakes/clock';
import {verifiedGuest} from '../support/guest';
import {openSalon} from '../support/salon';
import {expectAccessible} from './support/app';
import {expect, test} from './support/guestFixtures';

test('a large salon takes at most 30 kB and 4 requests before the first tap', async ({
  guest,
  page,
  server,
}) => {
  faker.seed(1);
  const services = range(30).map(n => ({
    id: randomUUID(),
    name: faker.commerce.productName(),
    category: `Csoport ${n % 5}`,
    durationMin: 15 * faker.number.int({min: 1, max: 12}),
    priceHuf: 500 * faker.number.int({min: 4, max: 60}),
  }));
  const salon = await openSalon(server, {services});
  for (const name of range(7).map(() => faker.person.fullName())) {
    await salon.addMember({name});
  }
  const requests = [];
  page.on('request', request => requests.push(request));
  await guest.open(salon.slug);
  await page.waitForLoadState('networkidle');

  const sizes = await Promise.all(requests.map(request => request.sizes()));
  const bytes = sumBy(
    sizes,
    size => size.responseHeadersSize + size.responseBodySize,
  );
  await expect(guest.serviceNames()).toHaveCount(30);
  expect(requests.length).toBeLessThanOrEqual(4);
  expect(bytes).toBeLessThanOrEqual(30_000);
});

test('names stay text, and the page holds no client and no contact of a member', async ({
  guest,
  page,
  server,
}) => {
  const name = '</script><b id="x">"A&B"; {{name}}, $&';
  const services = [{id: 'cut', name, durationMin: 45, priceHuf: 6000}];
  const salon = await openSalon(server, {name, ownerName: name, services});
  const houseRules = `${name}\nEND:VEVENT`;
  await server.db.doc(`salons/${salon.id}`).update({houseRules});
  const {link} = await (await verifiedGuest(server, salon)).book();

  const response = await guest.open(salon.slug);
  expect(await response.text()).not.toMatch(/example\.com|Török|\+36/);
  expect(response.headers()['content-security-policy']).toMatch(
    /^default-src 'none';script-src 'self';style-src 'sha256-/,
  );
  await expect(guest.heading(name)).toBeVisible();
  await expect(page.locator('#x')).toHaveCount(0);
  const graph = key =>
    page.locator(`[property="og:${key}"]`).getAttribute('content');
  expect(await graph('title')).toBe(`${name} – időpontfoglalás`);
  const image = await page.request.get(await graph('image'));
  expect(image.headers()['content-type']).toBe('image/png');
  await guest.chooseServices(name);
  await expect(guest.times().first()).toBeVisible();

  const file = await page.request.get(
    `${server.url}/site/f/${link}/idopont.ics`,
  );
  expect(await file.text()).toContain(
    'SUMMARY:</script><b id="x">"A&B"\\; {{name}}\\, $&',
  );
});

test('on a closed day, the opening hours do not say that today is open', async ({
  guest,
  page,
  salon,
}) => {
  await salon.owner.call('exceptionDay.set', {
    date: TODAY,
    closed: true,
    reason: 'Leltár',
  });
  await guest.open(salon.slug);
  await expect(page.locator('.hours')).toContainText(
    'kedd9:00–18:00szerdazárva',
    {ignoreCase: true},
  );
});

test('an old address still works, and each dead end gets a kind page', async ({
  guest,
  page,
  server,
}) => {
  const salon = await openSalon(server, {services: []});
  await salon.owner.call('salon.setSlug', {slug: 'uj-cim'});
  for (const [path, status, heading] of [
    [salon.slug, 200, 'Online még nem lehet foglalni'],
    ['UJ-CIM/?fbclid=1', 200, 'Tincs Szalon'],
    ['', 200, 'Időpontfoglalás szalonoknak'],
    ['nincs-ilyen', 404, 'Ezt a szalont nem találjuk'],
    ['%E0%A4%A', 404, 'Ezt a szalont nem találjuk'],
    ['a/b/c', 404, 'Ezt a szalont nem találjuk'],
    ['f/csonka', 404, 'Ez a link már nem érvényes'],
    ['adatkezeles', 200, 'Adatkezelési tájékoztató'],
  ]) {
    expect([path, (await guest.open(path)).status()]).toEqual([path, status]);
    await expect(guest.heading(heading)).toBeVisible();
  }

  await guest.open('uj-cim');
  await guest.tap(guest.link('Adatkezelési tájékoztató'));
  await expect(page.getByText('Tincs Szalon · Szeged')).toBeVisible();
  await expectAccessible(page);

  await server.db.doc(`salons/${salon.id}`).update({hours: null});
  expect((await guest.open('uj-cim')).status()).toBe(500);
  await expect(guest.link('Újrapróbálás')).toBeVisible();
  await expectAccessible(page);
});

test('addresses follow the public one, and only versioned files are kept for good', async ({
  request,
  salon,
  server,
}) => {
  server.context.settings().publicUrl = 'https://foglalas.example';
  const get = path =>
    request.get(`${server.url}/site${path}`, {maxRedirects: 0});
  const header = async (path, name) => (await get(path)).headers()[name];

  const html = await (await get(`/${salon.slug}`)).text();
  const [, script] = /<script defer src="(.+?)"/.exec(html);
  expect(html).not.toContain('/site');
  expect(await header(script, 'cache-control')).toContain('immutable');
  expect(await header('/assets/old/page.js', 'cache-control')).toBe('no-store');

  expect(await header('/app?x=1', 'location')).toBe('/app/?x=1');
  expect(await header('/app/naptar/', 'location')).toBe('/app/naptar');
  const desk = await get('/app/naptar');
  expect(await desk.text()).toContain('id="root"');
  expect(desk.headers()['cache-control']).toContain('max-age=0');
  expect(desk.headers()['content-security-policy']).toContain(
    'https://firestore.googleapis.com',
  );
});
