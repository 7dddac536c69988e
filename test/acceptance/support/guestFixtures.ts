import {driveBookingPage} from './bookingPage';
import {test as base, expect} from './fixtures';

export const test = base.extend({
  /** Fails the test on a crash, a blocked resource or a call to another host. */
  async guest({page, server}, use) {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        faults.push(message.text());
      }
    });
    page.on('request', request => {
      const url = request.url();
      if (!url.startsWith(`${server.url}/site/`)) faults.push(url);
    });
    await use(driveBookingPage(page, server));
    expect(faults).toEqual([]);
  },
});

export {expect};
