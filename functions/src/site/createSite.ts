import path from 'node:path';
import {once} from 'es-toolkit';
import express, {type Request, type Response} from 'express';
import type {Context} from '../context';

function deskApp(folder: string) {
  return express
    .Router()
    .use(express.static(folder))
    .get('/:screen', (_, response) => {
      response.sendFile('index.html', {root: folder});
    });
}

export function createSite(context: Context) {
  // Built at the first request, since there are no settings before it.
  const site = once(() =>
    express().use(
      '/app',
      deskApp(path.join(context.settings().siteDir, 'desk')),
    ),
  );
  return (request: Request, response: Response) =>
    void site()(request, response);
}
