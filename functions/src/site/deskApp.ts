import path from 'node:path';
import express from 'express';
import {contentSecurityPolicy} from 'helmet';

import {paths} from '../../../web/booking/paths';
import type {Context} from '../context';
import {basePath} from './basePath';

const FIREBASE_HOSTS = [
  'https://firestore.googleapis.com',
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
  'https://*.cloudfunctions.net',
  'https://*.run.app',
];

const policyFor = ({hostname}: URL) =>
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: "'self'",
      // react-native-web writes its style sheet as it runs.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      connectSrc: ["'self'", `${hostname}:*`, ...FIREBASE_HOSTS],
      objectSrc: "'none'",
      baseUri: "'none'",
      formAction: "'none'",
      frameAncestors: "'none'",
    },
  });

/** The app for the browser. Each of its screens has a one-segment address. */
export function deskApp(context: Context) {
  const {siteDir, publicUrl} = context.settings();
  const root = path.join(siteDir, 'desk');
  const hashedFiles = express.static(path.join(root, 'assets'), {
    immutable: true,
    maxAge: '1y',
    redirect: false,
  });

  return express
    .Router({strict: true})
    .use(policyFor(new URL(publicUrl)))
    .use('/assets', hashedFiles)
    .use(express.static(root, {index: false, redirect: false}))
    .get(['/', '/:screen', '/:screen/'], (request, response) => {
      // The app finds its files by relative addresses, so slashes matter.
      const {pathname, search} = new URL(request.originalUrl, publicUrl);
      const proper = paths.deskApp + request.path.replaceAll('/', '');
      if (pathname.endsWith(proper)) response.sendFile('index.html', {root});
      else response.redirect(basePath(context) + proper + search);
    });
}
