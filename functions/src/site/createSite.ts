import express from 'express';

import type {Context} from '../context';

export function createSite(context: Context) {
  return express().use('/app', (request, response, next) => {
    express.static(`${context.settings().siteDir}/desk`)(
      request,
      response,
      next,
    );
  });
}
