import {revised} from '../../../src/domain/model/record';
import {
  settingsInput,
  type settingsOperations,
} from '../../../src/domain/operations/settings';
import {transact} from '../data/salonScope';
import type {Handlers} from '../gate/calls';
import {checked} from '../gate/input';

export const settingsHandlers: Handlers<typeof settingsOperations> = {
  'settings.update': (input, call) =>
    transact(call, async ({tx, data, read, now}) => {
      const salon = await read.salon();
      const settings = checked(settingsInput, {...salon.settings, ...input});
      tx.set(data.salon, revised(salon, {settings}, now));
    }),
};
