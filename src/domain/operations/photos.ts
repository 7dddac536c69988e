import type {StaffOperations} from './operation';

export const photoOperations = {} satisfies StaffOperations;
