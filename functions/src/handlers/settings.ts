import {
  settingsInput,
  type settingsOperations,
} from '../../../src/domain/operations/settings';
import {withMark} from '../../../src/domain/setup/checklist';
import {changeSalon} from '../data/changeSalon';
import type {Handlers} from '../gate/calls';
import {checked} from '../gate/input';
import {
  noteReminderTimes,
  sweepReminders,
} from '../messaging/queueing/reminderSweep';

/** Enough for the nearest bookings. The scheduled job does the rest. */
const SWEEP_MS = 2000;

export const settingsHandlers: Handlers<typeof settingsOperations> = {
  async 'settings.update'(input, call) {
    await changeSalon(call, (salon, transaction) => {
      const settings = checked(settingsInput, {...salon.settings, ...input});
      noteReminderTimes(transaction, salon.settings, settings);
      return {settings, ...withMark(salon, 'rules')};
    });
    if (input.reminderOffsetsMin) {
      await sweepReminders(call, call.context.clock() + SWEEP_MS);
    }
  },
};
