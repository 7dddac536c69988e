import type {Context} from '../context';

export function sendDueMessages(context: Context): Promise<void> {
  return Promise.reject(new Error(`No sender yet at ${context.clock()}`));
}
