import {union} from 'es-toolkit';
import {z} from 'zod';

import type {Salon} from '../model/salon';

/** What the salon's other data cannot tell, and so is noted on it. */
export const markedStep = z.enum(['rules', 'link', 'dismissed']);

export type MarkedStep = z.infer<typeof markedStep>;
export type SetupStep = 'hours' | 'services' | 'link' | 'profile' | 'rules';

export const hasMark = ({setupSteps}: Salon, step: MarkedStep) =>
  setupSteps.includes(step);

export const withMark = ({setupSteps}: Salon, step: MarkedStep) => ({
  setupSteps: union(setupSteps, [step]),
});

export const checklistOf = (
  salon: Salon,
  hasServices: boolean,
): {step: SetupStep; isDone: boolean}[] => [
  {step: 'hours', isDone: salon.hours.some(day => day.isOpen)},
  {step: 'services', isDone: hasServices},
  {step: 'link', isDone: hasMark(salon, 'link')},
  {step: 'profile', isDone: salon.address !== '' && salon.phone !== null},
  {step: 'rules', isDone: hasMark(salon, 'rules')},
];
