import type {StaffOperations} from './operation';

export const rotaOperations = {} satisfies StaffOperations;
