import {range} from 'es-toolkit';

const MAX_STEPS = 4;
const LOWEST_TOP_HUF = 10_000;

/** Round amounts from zero up to the first one that the highest bar fits under. */
export function axisTicks(highestHuf: number) {
  const top = Math.max(highestHuf, LOWEST_TOP_HUF);
  const least = top / MAX_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step =
    magnitude * ([1, 2, 5].find(each => each * magnitude >= least) ?? 10);
  return range(Math.ceil(top / step) + 1).map(index => index * step);
}
