import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {test as base, expect} from '@playwright/test';
import {mapKeys} from 'es-toolkit';
import {addressesOf} from '../../dev/addresses';
import {owner} from '../../dev/demo/salon';
import {PROJECT_ID} from '../../scripts/emulators/project';
import {fromRoot} from '../../scripts/support/paths';
import {freePort, LOOPBACK} from '../../scripts/support/ports';
import {toLocal} from '../../src/domain/salonClock';
import {addDays, mondayOf} from '../../src/domain/time';
import {apiClient, outcome} from '../support/apiClient';
import {auditDatabase} from '../support/audit';
import {openSalon} from '../support/salon';

function npmRunDev(env) {
  const npm = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: fromRoot(),
    // Building the site for the other tests has left NODE_ENV at production.
    env: {...process.env, NODE_ENV: undefined, ...env},
    detached: true,
  });
  const closed = once(npm, 'close');
  let output = '';
  const ready = new Promise(resolve => {
    for (const stream of [npm.stdout, npm.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        output += text;
        if (output.includes('Szalonka is ready')) resolve();
      });
    }
  });
  return {
    /** What it has printed by the time it is ready or has given up. */
    output: Promise.race([ready, closed]).then(() => output.trim()),
    /** Signals the whole process group, as a terminal does. */
    async stop(signal) {
      if (npm.exitCode === null && npm.signalCode === null) {
        process.kill(-npm.pid, signal);
      }
      await closed;
    },
  };
}

const test = base.extend({
  async dev({}, use, testInfo) {
    const ports = {
      app: await freePort(),
      functions: await freePort(),
      firestore: await freePort(),
      auth: await freePort(),
    };
    const env = {
      ...mapKeys(ports, (_, name) => `SZALONKA_${name.toUpperCase()}_PORT`),
      SZALONKA_DATA: testInfo.outputPath('data'),
    };
    const runs = [];
    function start() {
      runs.push(npmRunDev(env));
      return runs.at(-1);
    }
    await use({...addressesOf(ports), ports, start});
    await Promise.all(runs.map(run => run.stop('SIGINT')));
  },
});

test('npm run dev opens the demo salon, and keeps a booking over a restart', async ({
  dev,
  page,
}) => {
  test.slow();
  const readOutbox = async () =>
    (await fetch(`${dev.functionsUrl}/dev/outbox.json`)).json();
  const api = apiClient(
    dev.functionsUrl,
    readOutbox,
    new URL(dev.authUrl).host,
  );

  const first = dev.start();
  expect(await first.output).toMatch(/Szalonka is ready$/);
  expect(await dev.start().output).toBe(
    `Port ${dev.ports.app} is busy: stop what uses it, or set SZALONKA_APP_PORT to another.`,
  );

  const outbox = await page.context().newPage();
  await outbox.goto(`${dev.functionsUrl}/dev/outbox`);
  await page.goto(dev.appUrl);
  await page.getByLabel('E-mail-cím vagy mobilszám').fill(owner.contact);
  await page.getByRole('button', {name: 'Kód küldése'}).click();
  const mail = outbox.getByRole('article').filter({hasText: owner.contact});
  const code = await mail.getByRole('button').getAttribute('value');
  await page.getByLabel('Hatjegyű kód').fill(code);
  await expect(page.getByRole('button', {name: 'Jóváhagyás'})).toBeVisible();
  // A reminder or two may have fallen due, but none of the demo's history.
  expect((await readOutbox()).length).toBeLessThan(10);
  await page.context().close();

  const salon = await openSalon(api);
  const date = addDays(mondayOf(toLocal(Date.now()).date), 14);
  const booking = await salon.book({date});
  await auditDatabase(PROJECT_ID, `${LOOPBACK}:${dev.ports.firestore}`);
  await first.stop('SIGTERM');

  const restarted = await dev.start().output;
  expect(restarted).toMatch(/Szalonka is ready$/);
  expect(restarted).not.toContain('Opening the demo salon');
  expect(await outcome(salon.book({date}))).toBe('slot_taken');
  expect(await salon.setStatus(booking, 'cancelled')).toMatchObject({
    id: booking.id,
    status: 'cancelled',
  });
});
