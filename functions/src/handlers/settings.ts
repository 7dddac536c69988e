import {
  settingsInput,
  type settingsOperations,
} from '../../../src/domain/operations/settings';
import {withMark} from '../../../src/domain/setup/checklist';
import {changeSalon} from '../data/changeSalon';
import type {Handlers} from '../gate/calls';
import {checked} from '../gate/input';

export const settingsHandlers: Handlers<typeof settingsOperations> = {
  'settings.update': (input, call) =>
    changeSalon(call, salon => ({
      settings: checked(settingsInput, {...salon.settings, ...input}),
      ...withMark(salon, 'rules'),
    })),
};
