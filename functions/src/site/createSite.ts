import {constants} from 'node:zlib';
import compression from 'compression';
import {once} from 'es-toolkit';
import express, {type Request, type Response} from 'express';
import type {
  HttpsFunction,
  Request as RuntimeRequest,
} from 'firebase-functions/https';
import helmet from 'helmet';

import {paths} from '../../../web/booking/paths';
import type {Context} from '../context';
import type {CallerLimit} from '../gate/callerLimit';
import {assets} from './assets';
import {deskApp} from './deskApp';
import {errorPages} from './errorPages';
import {guestPages} from './guestPages';

type Callables = Record<string, HttpsFunction>;

/** The page's calls stay on its own host, which may lead to nothing but us. */
function sameOriginCalls(callables: Callables) {
  const router = express.Router();
  for (const [name, handle] of Object.entries(callables)) {
    router.post(`/${name}`, (request, response) =>
      handle(request as RuntimeRequest, response),
    );
  }
  return router;
}

export function createSite(
  context: Context,
  callables: Callables,
  limit: CallerLimit,
) {
  // Built at the first request, since there are no settings before it.
  const site = once(() =>
    express()
      .use(
        helmet({
          // The pages and the desk app each set their own.
          contentSecurityPolicy: false,
          strictTransportSecurity: {includeSubDomains: false},
        }),
        // At its default quality Brotli does worse than gzip on the page.
        compression({brotli: {params: {[constants.BROTLI_PARAM_QUALITY]: 6}}}),
      )
      .use('/api', sameOriginCalls(callables))
      .use(paths.deskApp, deskApp(context))
      .use(assets(context), guestPages(context, limit), errorPages(context)),
  );
  return (request: Request, response: Response) =>
    void site()(request, response);
}
