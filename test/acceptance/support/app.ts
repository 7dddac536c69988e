import {readFileSync} from 'node:fs';
import {expect} from '@playwright/test';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

export function addressesOf(server) {
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  return {
    projectId: server.projectId,
    authUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`,
    firestore: {host, port: Number(port)},
    functionsUrl: server.url,
  };
}

/** Runs in the page. Moves only the date, and leaves the timers alone. */
function shiftDate(offset) {
  const RealDate = Date;
  window.Date = class extends RealDate {
    constructor(...given) {
      super(...(given.length > 0 ? given : [RealDate.now() + offset]));
    }
    static now() {
      return RealDate.now() + offset;
    }
  };
}

export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({resultTypes: ['violations']})).violations,
  );
  expect(
    violations.map(({id, nodes}) => [id, ...nodes.map(node => node.html)]),
  ).toEqual([]);
}

/** The app in a browser page, on the server's clock. */
export async function driveApp(page, server, addresses = addressesOf(server)) {
  await page.addInitScript(given => (window.testAddresses = given), addresses);
  await page.addInitScript(shiftDate, server.clock.now() - Date.now());

  // Screens that lie under the one in front stay in the page, out of reach.
  const inFront = found =>
    found
      .filter({visible: true})
      .locator(
        'xpath=self::*[not(ancestor::*[@role="main"]/ancestor::*[@aria-hidden="true"])]',
      );

  const app = {
    page,
    /** How many times `tap` has been used. */
    taps: 0,

    button: name => page.getByRole('button', {name, exact: true}),
    radio: name => page.getByRole('radio', {name, exact: true}),
    group: name => page.getByRole('group', {name, exact: true}),
    dialog: name => page.getByRole('dialog', {name, exact: true}),
    field: label => inFront(page.getByLabel(label, {exact: true})),
    text: text => inFront(page.getByText(text)),

    /** Taps a locator, or the button of that name. */
    async tap(target, options?) {
      app.taps += 1;
      await (target.click ? target : app.button(target)).click(options);
    },

    tapIn: (part, name) =>
      app.tap(part.getByRole('button', {name, exact: true})),

    tab: name => app.tap(page.getByRole('tab', {name, exact: true})),

    /** Loads an address of the app, such as `naptar?date=2027-03-04`. */
    open: (path = '') => page.goto(`${server.url}/site/app/${path}`),

    async signIn({contact}) {
      await app.open();
      await app.field('E-mail-cím vagy mobilszám').fill(contact);
      await app.button('Kód küldése').click();
      const code = app.field('Hatjegyű kód');
      await code.waitFor();
      await code.fill(await server.lastCode(contact));
      await page.waitForURL(url => !url.pathname.endsWith('/belepes'));
    },
  };
  return app;
}
