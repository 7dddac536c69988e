import type {messageOperations} from '../../../src/domain/operations/messages';
import type {Handlers} from '../gate/calls';

export const messageHandlers: Handlers<typeof messageOperations> = {};
