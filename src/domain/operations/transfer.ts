import type {StaffOperations} from './operation';

export const transferOperations = {} satisfies StaffOperations;
