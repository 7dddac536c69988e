import type {rotaOperations} from '../../../src/domain/operations/rota';
import type {Handlers} from '../gate/calls';

export const rotaHandlers: Handlers<typeof rotaOperations> = {};
