import type {staffOperations} from '../../../src/domain/operations';
import type {Handlers} from '../gate/calls';
import {accountHandlers} from './account';
import {bookingHandlers} from './bookings';
import {clientHandlers} from './clients';
import {messageHandlers} from './messages';
import {overviewHandlers} from './overview';
import {photoHandlers} from './photos';
import {rotaHandlers} from './rota';
import {salonHandlers} from './salon';
import {serviceHandlers} from './services';
import {settingsHandlers} from './settings';
import {syncHandlers} from './sync';
import {teamHandlers} from './team';
import {transferHandlers} from './transfer';

export const staffHandlers: Handlers<typeof staffOperations> = {
  ...accountHandlers,
  ...bookingHandlers,
  ...clientHandlers,
  ...messageHandlers,
  ...overviewHandlers,
  ...photoHandlers,
  ...rotaHandlers,
  ...salonHandlers,
  ...serviceHandlers,
  ...settingsHandlers,
  ...syncHandlers,
  ...teamHandlers,
  ...transferHandlers,
};
