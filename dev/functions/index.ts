import express from 'express';
import {onRequest} from 'firebase-functions/https';

import {createFunctions} from '../../functions/src/createFunctions';
import {REGION} from '../../src/domain/operations/region';
import {devContext} from './context';
import {addToOutbox, readOutbox} from './outbox';
import {renderMessages, renderOutboxPage} from './outboxPage';
import {standInSenders} from './standIns';

const SHOWN_MESSAGES = 100;

export const {
  requestCode,
  verifyCode,
  staffApi,
  guestApi,
  uploadPhoto,
  site,
  sendMessages,
  tidyUp,
} = createFunctions({...devContext, ...standInSenders(addToOutbox)});

const tools = express()
  .get('/outbox', async (_, response) => {
    response.send(renderOutboxPage(await readOutbox(SHOWN_MESSAGES)));
  })
  .get('/messages', async (_, response) => {
    response.send(renderMessages(await readOutbox(SHOWN_MESSAGES)));
  })
  .get('/outbox.json', async (_, response) => {
    response.json(await readOutbox());
  })
  // The emulator never fires a schedule.
  .post('/tick', async (_, response) => {
    const event = {scheduleTime: new Date().toISOString()};
    await sendMessages.run(event);
    await tidyUp.run(event);
    response.sendStatus(204);
  });

export const dev = onRequest({region: REGION}, tools);
