import type {accountOperations} from '../../../src/domain/operations/account';
import type {Handlers} from '../gate/calls';

export const accountHandlers: Handlers<typeof accountOperations> = {};
