import {createHash} from 'node:crypto';
import type {Response} from 'express';
import {h} from 'preact';
import {renderToString} from 'preact-render-to-string';

import {Document, type View} from '../../../web/booking/document/Document';
import {themeCss} from '../../../web/booking/document/themeCss';
import type {Context} from '../context';
import {basePath} from './basePath';
import {readBundle} from './bundle';

const policyFor = (css: string) =>
  [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'sha256-${createHash('sha256').update(css).digest('base64')}'`,
    "img-src 'self'",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join(';');

export async function sendView(
  context: Context,
  response: Response,
  view: View,
) {
  const {styles, version} = await readBundle(context);
  const css = themeCss(view.hues ?? []) + styles;
  const base = basePath(context);
  const html = renderToString(
    h(Document, {view, base, css, scriptVersion: version}),
  );
  response.set('Content-Security-Policy', policyFor(css));
  response.send(`<!doctype html>${html}`);
}
