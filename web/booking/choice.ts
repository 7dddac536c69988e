import type {Slot} from '../../src/domain/guest/freeTimes';

/** Each step, and its name in the address. */
export const STEP_NAMES = {
  start: '',
  time: 'idopont',
  details: 'adatok',
  code: 'kod',
  gone: 'elkelt',
  done: 'kesz',
  move: 'athelyezes',
  cancel: 'lemondas',
};

export const PARAMS = {
  step: 'lepes',
  serviceIds: 'szolgaltatas',
  staffId: 'munkatars',
  date: 'nap',
  time: 'ido',
};

export type Step = keyof typeof STEP_NAMES;

/** All that the address holds. An empty text is a choice not yet made. */
export type Choice = Slot & {step: Step; serviceIds: string[]; staffId: string};

const STEPS = Object.keys(STEP_NAMES) as Step[];
const DATE = /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

export function parseChoice(query: string): Choice {
  const params = new URLSearchParams(query);
  const read = (key: keyof Choice) => params.get(PARAMS[key]) ?? '';
  return {
    step: STEPS.find(step => STEP_NAMES[step] === read('step')) ?? 'start',
    serviceIds: params.getAll(PARAMS.serviceIds),
    staffId: read('staffId'),
    date: DATE.test(read('date')) ? read('date') : '',
    time: TIME.test(read('time')) ? read('time') : '',
  };
}

export function queryOf(choice: Choice) {
  const params = [
    ...choice.serviceIds.map(id => [PARAMS.serviceIds, id]),
    [PARAMS.staffId, choice.staffId],
    [PARAMS.date, choice.date],
    [PARAMS.time, choice.time],
    [PARAMS.step, STEP_NAMES[choice.step]],
  ].filter(([, value]) => value);
  return params.length > 0 ? `?${new URLSearchParams(params).toString()}` : '';
}
