import {operation} from './request';

export const messagesApi = {
  list: operation('message.list'),
  compose: operation('message.compose'),
  usage: operation('message.usage'),
  markRead: operation('inbox.markRead'),
  registerPush: operation('push.register'),
};
