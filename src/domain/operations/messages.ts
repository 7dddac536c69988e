import type {StaffOperations} from './operation';

export const messageOperations = {} satisfies StaffOperations;
