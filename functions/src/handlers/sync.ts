import type {syncOperations} from '../../../src/domain/operations/sync';
import type {Handlers} from '../gate/calls';

export const syncHandlers: Handlers<typeof syncOperations> = {
  'sync.start': (_, {context, databaseTime}) =>
    Promise.resolve({databaseTime, publicUrl: context.settings().publicUrl}),
};
