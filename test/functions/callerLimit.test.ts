import {build} from 'esbuild';
import {bookingPageBundle} from '../../scripts/build/bookingPage';
import {fromRoot} from '../../scripts/support/paths';
import {outcome} from '../support/apiClient';
import {countReads} from '../support/countReads';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const siteDir = fromRoot('.cache/bookingPage');
const server = withServer({settings: {siteDir, guestRequestsPerMinute: 3}});

beforeAll(() => build(bookingPageBundle(siteDir)));

test('past her limit a caller is turned away at no cost, and others are not', async () => {
  const {slug, owner} = await openSalon(server);
  const from = address => ({'x-forwarded-for': address});
  const [greedy, other] = [from('198.51.100.1'), from('198.51.100.2')];
  const ask = headers =>
    outcome(server.call('guestApi', {op: 'menu.get', input: {slug}}, headers));
  async function open(headers) {
    const response = await fetch(`${server.url}/site/${slug}`, {headers});
    return [response.status, await response.text()];
  }
  const salonPage = [200, expect.stringContaining('Hajvágás')];

  expect([await ask(greedy), await ask(greedy)]).toEqual(['ok', 'ok']);
  expect(await open(greedy)).toEqual(salonPage);
  const reads = await countReads(async () => {
    expect(await ask(from('192.0.2.1, 198.51.100.1'))).toBe('rate_limited');
    expect(await open(greedy)).toEqual([
      429,
      expect.stringContaining('Egy kis türelmet kérünk'),
    ]);
    const guess = {contact: owner.contact, code: '000000'};
    expect(await outcome(server.call('verifyCode', guess, greedy))).toBe(
      'rate_limited',
    );
  });
  expect(reads).toBe(0);

  expect(await ask(other)).toBe('ok');
  expect(await open(other)).toEqual(salonPage);
});
