import {chromium, type Locator} from '@playwright/test';

import {chromiumLaunchOptions} from '../../scripts/support/chromium';
import {formatPhone} from '../../src/domain/phones';
import type {Instant} from '../../src/domain/salonClock';
import {addressesOf, type Ports} from '../addresses';
import {demoPhone} from '../demo/guests';
import {owner, salon} from '../demo/salon';

/** Lets lists measure themselves and the tab bar's pill come to rest. */
const SETTLE_MS = 2000;
/** The owner's first guest, who has a colour formula on her card. */
const REGULAR = formatPhone(demoPhone(100));

export async function takeShots(
  ports: Ports,
  now: Instant,
  lastCode: (contact: string) => string,
) {
  const {appUrl, functionsUrl} = addressesOf(ports);
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 1.5,
    isMobile: true,
    locale: 'hu-HU',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(180_000);
  await page.clock.setSystemTime(now);

  const shots: Buffer[] = [];
  const openTab = (name: string) => page.getByRole('tab', {name}).click();
  async function shootOnceShown(content: Locator) {
    await content.filter({visible: true}).first().waitFor();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  }

  await page.goto(appUrl);
  await page.getByLabel('E-mail-cím vagy mobilszám').fill(owner.contact);
  await page.keyboard.press('Enter');
  const code = page.getByLabel('Hatjegyű kód');
  await code.waitFor();
  await code.fill(lastCode(owner.contact));
  await shootOnceShown(page.getByText('Jóváhagyás'));

  await openTab('Naptár');
  await shootOnceShown(page.getByRole('radio', {name: 'Hét', exact: true}));

  await openTab('Áttekintés');
  await page.emulateMedia({colorScheme: 'dark'});
  await shootOnceShown(page.getByLabel('Napi bevétel'));
  await page.emulateMedia({colorScheme: 'light'});

  await openTab('Vendégek');
  await page.getByRole('searchbox').fill(REGULAR);
  await page.getByText(REGULAR).click();
  await shootOnceShown(page.getByText('Korábbi kezelések'));

  await page.goto(`${functionsUrl}/site/${salon.slug}`);
  await page.getByRole('checkbox', {name: 'Női hajvágás'}).click();
  await shootOnceShown(page.getByRole('button', {name: 'Tovább'}));

  await browser.close();
  return shots;
}
