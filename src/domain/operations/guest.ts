import type {Operation} from './operation';

/** What the booking page can ask, with no account. */
export const guestOperations = {} satisfies Record<string, Operation>;
