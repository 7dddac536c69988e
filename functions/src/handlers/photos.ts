import type {photoOperations} from '../../../src/domain/operations/photos';
import type {Handlers} from '../gate/calls';

export const photoHandlers: Handlers<typeof photoOperations> = {};
