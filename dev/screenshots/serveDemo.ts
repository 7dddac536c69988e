import * as esbuild from 'esbuild';
import express from 'express';

import {createFunctions} from '../../functions/src/createFunctions';
import {bookingPageBundle} from '../../scripts/build/bookingPage';
import {fromRoot} from '../../scripts/support/paths';
import {LOOPBACK} from '../../scripts/support/ports';
import type {Instant} from '../../src/domain/salonClock';
import {addressesOf, type Ports} from '../addresses';
import {lastCodeTo, serverAt} from '../demo/actors';
import {makeDemoSalon} from '../demo/makeDemoSalon';

const CALLED = [
  'requestCode',
  'verifyCode',
  'staffApi',
  'guestApi',
  'site',
] as const;

/**
 * The demo salon behind the real functions. They run in this process, where
 * their clock can be stopped. Gives the way to read a sign-in code.
 */
export async function serveDemo(ports: Ports, now: Instant) {
  const siteDir = fromRoot('.cache/screenshots');
  await esbuild.build(bookingPageBundle(siteDir));
  await makeDemoSalon(now);

  const server = serverAt(now);
  const functions = createFunctions({
    ...server,
    settings: () => ({...server.settings(), siteDir}),
  });
  const {pathname} = new URL(addressesOf(ports).functionsUrl);
  const app = express().use(express.json());
  for (const name of CALLED) {
    app.use(`${pathname}/${name}`, (request, response) => {
      const rawBody = Buffer.from(JSON.stringify(request.body ?? ''));
      return functions[name](Object.assign(request, {rawBody}), response);
    });
  }
  app.listen(ports.functions, LOOPBACK);
  return lastCodeTo;
}
