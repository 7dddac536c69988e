import type {overviewOperations} from '../../../src/domain/operations/overview';
import type {Handlers} from '../gate/calls';

export const overviewHandlers: Handlers<typeof overviewOperations> = {};
