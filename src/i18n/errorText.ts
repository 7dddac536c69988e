import {Refusal, type RefusalCode} from '../domain/refusal';
import {errors} from './locales/hu/errors';

export const isRefusalCode = (code: unknown): code is RefusalCode =>
  typeof code === 'string' && Object.hasOwn(errors, code);

/** The sentence for a refusal, for a field's error code, or for any fault. */
export function errorText(error: unknown): string {
  const code = error instanceof Refusal ? error.code : error;
  return errors[isRefusalCode(code) ? code : 'unexpected'];
}
