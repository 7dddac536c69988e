import {device} from '../services';
import {showFailure} from '../utils/toast';

/** Opens the device's own app for a call, a text or a letter. */
export const reachOut = (way: 'call' | 'text' | 'mail', address: string) =>
  void device().contact[way](address).catch(showFailure);
