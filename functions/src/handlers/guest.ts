import type {GuestHandlers} from '../gate/calls';

export const guestHandlers: GuestHandlers = {};
