import auth from './auth.json';
import bookings from './bookings.json';
import clients from './clients.json';
import device from './device.json';
import general from './general.json';
import guest from './guest.json';
import messages from './messages.json';
import rota from './rota.json';
import salon from './salon.json';
import team from './team.json';
import transfer from './transfer.json';

/** A sentence for each refusal code. */
export const errors = {
  ...auth,
  ...bookings,
  ...clients,
  ...device,
  ...general,
  ...guest,
  ...messages,
  ...rota,
  ...salon,
  ...team,
  ...transfer,
};
