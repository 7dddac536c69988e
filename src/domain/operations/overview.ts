import type {StaffOperations} from './operation';

export const overviewOperations = {} satisfies StaffOperations;
