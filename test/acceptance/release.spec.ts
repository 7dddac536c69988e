import {test as base, expect} from '@playwright/test';
import {toLocal} from '../../src/domain/salonClock';
import {addDays, mondayOf} from '../../src/domain/time';
import {apiClient} from '../support/apiClient';
import {startMailServer, startSmsGateway} from '../support/gateways';
import {openSalon} from '../support/salon';
import {driveBookingPage} from './support/bookingPage';
import {startRelease} from './support/release';

const test = base.extend({
  async smtp({}, use) {
    const smtp = await startMailServer();
    await use(smtp);
    await smtp.stop();
  },
  async gateway({}, use) {
    const gateway = await startSmsGateway();
    await use(gateway);
    gateway.stop();
  },
  async release({smtp, gateway}, use) {
    const release = await startRelease({
      ...smtp.env,
      SMS_URL: gateway.url,
      SMS_HEADERS: '{"X-Key":"{{key}}"}',
      SMS_BODY: '{"to":"{{to}}","text":"{{text}}"}',
    });
    await use(release);
    await release.audit().finally(release.stop);
  },
});

// It builds the release and starts three emulators.
test.slow();

test('the release takes a booking, sending over SMTP and HTTP', async ({
  page,
  smtp,
  gateway,
  release,
}) => {
  await release.ready;
  const texts = () => gateway.requests.map(({body}) => JSON.parse(body));
  const outbox = () => [...smtp.mails, ...texts()];
  const {url, authHost, secrets} = release;
  const server = {url, ...apiClient(url, outbox, authHost)};

  const salon = await openSalon(server);
  expect(smtp.mails).toMatchObject([
    {to: salon.owner.contact, user: `szalonka:${secrets.SMTP_PASSWORD}`},
  ]);

  const guest = driveBookingPage(page, server);
  const nextThursday = addDays(mondayOf(toLocal(Date.now()).date), 10);
  const phone = await guest.book(salon, {date: nextThursday});
  const code = await server.lastCode(phone);
  await expect(guest.heading('Időpontodat visszaigazoltuk')).toBeVisible();

  await release.runSender();
  expect(texts()).toEqual([
    {to: phone, text: expect.stringContaining(code)},
    {to: phone, text: expect.stringContaining('csütörtök 14:00')},
  ]);
  expect(gateway.requests[1].headers['x-key']).toBe(secrets.SMS_KEY);
  await page.goto(texts()[1].text.split(' ').at(-1));
  await expect(guest.link('Lemondás')).toBeVisible();

  for (const secret of [phone.slice(3), code, ...Object.values(secrets)]) {
    expect(release.log.join('\n')).not.toMatch(new RegExp(`${secret}\\b`));
  }
});
