import {guessShortName} from '../names';

/** "Kovács Rita" is greeted as Rita. */
export function greetingName(fullName: string) {
  const short = guessShortName(fullName);
  return short === fullName ? fullName : short.replace(/ \S+$/, '');
}
