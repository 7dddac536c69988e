import fc from 'fast-check';
import {guestOperations} from '../../src/domain/operations/guest';
import {PARAMS, STEP_NAMES} from '../../web/booking/choice';
import {newPhone} from '../support/apiClient';
import {FRIDAY, verifiedGuest} from '../support/guest';
import {IS_LONG_RUN} from '../support/longRun';
import {openSalon} from '../support/salon';
import {guestSamples} from '../support/samples/guest';
import {expect, test} from './support/fixtures';

const MARKUP = `"'></script><img src=x>`;

async function open(server, path, options?) {
  const response = await fetch(`${server.url}/site/${path}`, {
    redirect: 'manual',
    ...options,
  });
  return {
    status: response.status,
    location: response.headers.get('location'),
    text: await response.text(),
  };
}

test('no address makes the site fail, echo markup or lead elsewhere', async ({
  server,
  salon,
}) => {
  const {link} = await (await verifiedGuest(server, salon)).book();
  const odd = [
    '',
    '..%2F..',
    '%00',
    '%E0%A4%A',
    '%5Cx.example',
    'a%2Fb',
    '__proto__',
    'constructor',
    'a-'.repeat(500),
    encodeURIComponent(MARKUP),
  ];
  const segments = [
    'app',
    'api',
    'assets',
    'f',
    'adatkezeles',
    'idopont.ics',
    'page.js',
    'guestApi',
    salon.slug,
    link,
  ];
  const value = (...usual) =>
    fc.oneof(
      {weight: 3, arbitrary: fc.constantFrom(...usual)},
      fc.constantFrom(...odd),
    );
  const path = fc.oneof(
    fc.constantFrom(salon.slug, `f/${link}`),
    fc.array(value(...segments), {maxLength: 3}).map(parts => parts.join('/')),
  );
  const query = fc.record({
    [PARAMS.step]: value(...Object.values(STEP_NAMES)),
    [PARAMS.serviceIds]: value(
      'cut',
      Array(50).fill('cut').join(`&${PARAMS.serviceIds}=`),
    ),
    [PARAMS.staffId]: value('', salon.owner.id),
    [PARAMS.date]: value(FRIDAY, '2027-02-31', '2099-12-31', '9999-99-99'),
    [PARAMS.time]: value('10:00', '23:59', '24:00'),
  });

  const isHarmless = fc.asyncProperty(path, query, async (pathname, params) => {
    const search = Object.entries(params).map(pair => pair.join('='));
    const {status, location, text} = await open(
      server,
      `${pathname}?${search.join('&')}`,
    );
    expect([200, 302, 404]).toContain(status);
    expect(location ?? '/site/').toMatch(/^\/site\//);
    expect(text).not.toContain('<img src=x');
  });
  await fc.assert(isHarmless, {
    seed: 2027,
    numRuns: IS_LONG_RUN ? 1500 : 80,
  });
});

test('a range or a condition that a file cannot meet is no fault', async ({
  server,
}) => {
  for (const path of ['app/', 'app/favicon.svg']) {
    const statusWith = async headers =>
      (await open(server, path, {headers})).status;
    expect(await statusWith({range: 'bytes=999999-'})).toBe(416);
    expect(await statusWith({'if-match': '"other"'})).toBe(412);
  }
});

test('no page, call or refusal tells of a client, a note or how to reach a member', async ({
  server,
  salon,
}) => {
  const {owner, slug} = salon;
  const anna = await salon.addMember({contact: newPhone()});
  await owner.call('staff.invite', {
    id: 'new',
    name: 'Titkos Dóra',
    contact: newPhone(),
    role: 'staff',
  });
  await owner.call('absence.set', {
    id: 'ill',
    staffId: anna.id,
    kind: 'sick',
    fromDate: FRIDAY,
    toDate: FRIDAY,
    note: 'Titkos',
  });
  const card = await salon.addClient({
    fullName: 'Titkos Éva',
    notes: 'Titkos',
    warning: 'Titkos',
  });
  const taken = await salon.book({
    clientId: card.id,
    date: FRIDAY,
    note: 'Titkos',
  });
  const guest = await verifiedGuest(server, salon, card.phone);
  const {link} = await guest.book({fullName: card.fullName, time: '14:00'});

  const told = [];
  const samples = guestSamples(server, salon);
  for (const op of Object.keys(guestOperations)) {
    told.push(await server.guestCall(op, await samples[op]()));
  }
  for (const path of [
    slug,
    `adatkezeles/${slug}`,
    `f/${link}`,
    `f/${link}/idopont.ics`,
  ]) {
    const {text} = await open(server, path);
    expect(text).toContain('Tincs Szalon');
    told.push(text);
  }
  expect(JSON.stringify(told)).not.toMatch(
    new RegExp(`Titkos|Török|sick|\\+36\\d|@example|${card.id}|${taken.id}`),
  );

  for (const staffId of [owner.id, anna.id]) {
    await expect(guest.book({staffId})).rejects.toThrow(
      /^{"code":"slot_taken"}$/,
    );
  }
});

test('line breaks in a name add no line to the calendar file or to a subject', async ({
  server,
}) => {
  const name = `A\r\nEND:VEVENT\u2028Bcc: x\u0085,;\\${MARKUP}`;
  const services = [{id: 'cut', name, durationMin: 45, priceHuf: 6000}];
  const salon = await openSalon(server, {
    name,
    city: name,
    ownerName: name,
    services,
  });
  const {link} = await (
    await verifiedGuest(server, salon)
  ).book({fullName: name});
  const {contact} = await salon.addMember();

  const {text} = await open(server, `f/${link}/idopont.ics`);
  expect(text.match(/^(END:VEVENT|Bcc)/gm)).toEqual(['END:VEVENT']);
  expect(text).toContain('SUMMARY:A END:VEVENT Bcc: x\\,\\;\\\\');
  expect(server.outbox.find(({to}) => to === contact).subject).toContain(
    `A END:VEVENT Bcc: x,;\\${MARKUP}`,
  );
  for (const path of [`f/${link}`, `adatkezeles/${salon.slug}`]) {
    expect((await open(server, path)).text).not.toContain('<img src=x');
  }
});
