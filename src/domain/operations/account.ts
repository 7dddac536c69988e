import type {StaffOperations} from './operation';

export const accountOperations = {} satisfies StaffOperations;
