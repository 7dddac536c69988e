import type {ServiceTerms} from '../model/service';
import {hasGap} from '../schedule/footprint';

type Stretch = [kind: 'work' | 'gap' | 'cleanup', minutes: number];

/** The parts of a service, in the order that they lie in the diary. */
export function stretchesOf(terms: Omit<ServiceTerms, 'priceHuf'>): Stretch[] {
  const {durationMin, gapStartMin, gapMin, cleanupMin} = terms;
  const visit: Stretch[] = hasGap(terms)
    ? [
        ['work', gapStartMin],
        ['gap', gapMin],
        ['work', durationMin - gapStartMin - gapMin],
      ]
    : [['work', durationMin]];
  return cleanupMin > 0 ? [...visit, ['cleanup', cleanupMin]] : visit;
}
