import type {syncOperations} from '../../../src/domain/operations/sync';
import type {Handlers} from '../gate/calls';

export const syncHandlers: Handlers<typeof syncOperations> = {
  'sync.start': (_, {context, member, databaseTime}) =>
    Promise.resolve({
      member,
      databaseTime,
      publicUrl: context.settings().publicUrl,
    }),
};
