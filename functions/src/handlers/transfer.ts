import type {transferOperations} from '../../../src/domain/operations/transfer';
import type {Handlers} from '../gate/calls';

export const transferHandlers: Handlers<typeof transferOperations> = {};
