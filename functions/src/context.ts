import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

import type {Instant} from '../../src/domain/salonClock';
import type {MailSender, PushGateway, SmsSender} from './messaging/senders';
import type {ServerSettings} from './settings';

/** The world outside the server, as its entry hands it in. */
export type Context = {
  db: Firestore;
  auth: Auth;
  sms: SmsSender;
  mail: MailSender;
  /** Without one, the inbox alone carries what would be pushed. */
  push?: PushGateway;
  clock: () => Instant;
  /** A function, since the deploy tool loads the entry with no environment. */
  settings: () => ServerSettings;
};
