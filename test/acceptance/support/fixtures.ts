import {test as base, expect} from '@playwright/test';
import {applyRules} from '../../support/rules';
import {openSalon} from '../../support/salon';
import {startServer} from '../../support/server';
import {driveApp} from './app';

export const test = base.extend({
  async server({}, use) {
    const server = await startServer();
    await applyRules(server.projectId);
    await use(server);
    await server.stop();
  },

  async salon({server}, use) {
    await use(await openSalon(server));
  },

  async app({page, server}, use) {
    const crashes = [];
    page.on('pageerror', error => crashes.push(error.stack));
    await use(await driveApp(page, server));
    expect(crashes).toEqual([]);
  },
});

export {expect};
