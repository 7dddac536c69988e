import account from './account.json';
import auth from './auth.json';
import booking from './booking.json';
import bookingForm from './bookingForm.json';
import bookingList from './bookingList.json';
import calendar from './calendar.json';
import clientImport from './clientImport.json';
import clients from './clients.json';
import common from './common.json';
import help from './help.json';
import inbox from './inbox.json';
import messages from './messages.json';
import overview from './overview.json';
import rota from './rota.json';
import salon from './salon.json';
import services from './services.json';
import settings from './settings.json';
import shell from './shell.json';
import team from './team.json';
import today from './today.json';

/** The app's texts: one i18next namespace per area. */
export const hu = {
  account,
  auth,
  booking,
  bookingForm,
  bookingList,
  calendar,
  clientImport,
  clients,
  common,
  help,
  inbox,
  messages,
  overview,
  rota,
  salon,
  services,
  settings,
  shell,
  team,
  today,
};
