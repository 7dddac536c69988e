import type {z} from 'zod';

import {accountOperations} from './account';
import {bookingOperations} from './bookings';
import {clientOperations} from './clients';
import {messageOperations} from './messages';
import {overviewOperations} from './overview';
import {photoOperations} from './photos';
import {rotaOperations} from './rota';
import {salonOperations} from './salon';
import {serviceOperations} from './services';
import {settingsOperations} from './settings';
import {syncOperations} from './sync';
import {teamOperations} from './team';
import {transferOperations} from './transfer';

/** All that the app can ask of the server, and who may ask it. */
export const staffOperations = {
  ...accountOperations,
  ...bookingOperations,
  ...clientOperations,
  ...messageOperations,
  ...overviewOperations,
  ...photoOperations,
  ...rotaOperations,
  ...salonOperations,
  ...serviceOperations,
  ...settingsOperations,
  ...syncOperations,
  ...teamOperations,
  ...transferOperations,
};

type Table = typeof staffOperations;

export type StaffOp = keyof Table;
export type AccessOf<Op extends StaffOp> = Table[Op]['access'];
/** As the app sends it. */
export type InputOf<Op extends StaffOp> = z.input<Table[Op]['input']>;
/** As the handler gets it: checked, cleaned and with its defaults. */
export type CheckedInput<Op extends StaffOp> = z.output<Table[Op]['input']>;
export type ResultOf<Op extends StaffOp> = z.output<Table[Op]['result']>;
