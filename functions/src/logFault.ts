import * as logger from 'firebase-functions/logger';

/** For work that a later run takes up again, and that must not stop the rest. */
export function logFault(error: unknown) {
  logger.error(error);
  return null;
}
