import {once} from 'es-toolkit';
import express from 'express';
import {crossOriginResourcePolicy} from 'helmet';
import {h} from 'preact';
import {renderToString} from 'preact-render-to-string';

import {Mark, Preview} from '../../../web/booking/document/artwork';
import {paths} from '../../../web/booking/paths';
import type {Context} from '../context';
import {readBundle} from './bundle';

const FOR_EVER = 'public, max-age=31536000, immutable';
const FOR_A_WEEK = 'public, max-age=604800';

const previewImage = once(async () => {
  const {default: sharp} = await import('sharp');
  const drawing = Buffer.from(renderToString(h(Preview, {})));
  return sharp(drawing).png().toBuffer();
});

export const assets = (context: Context) =>
  express
    .Router()
    .get(paths.script(':version'), async (request, response) => {
      const {script, version} = await readBundle(context);
      // During a deploy the page and its script may come from two versions.
      const isAsked = request.params.version === version;
      response.set('Cache-Control', isAsked ? FOR_EVER : 'no-store');
      response.type('js').send(script);
    })
    .get(paths.icon, (_, response) => {
      response.set('Cache-Control', FOR_A_WEEK);
      response.type('svg').send(renderToString(h(Mark, {width: 32})));
    })
    .get(
      paths.preview,
      crossOriginResourcePolicy({policy: 'cross-origin'}),
      async (_, response) => {
        const image = await previewImage();
        response.set('Cache-Control', FOR_A_WEEK).type('png').send(image);
      },
    );
