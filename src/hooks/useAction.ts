import {useState} from 'react';
import {askToConfirm, type Question} from '../utils/confirm';
import {showFailure} from '../utils/toast';
import {useSingleFlight} from './useSingleFlight';

/** For a button: runs `work`, says while it does, and shows why it failed. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
) {
  const [isBusy, setBusy] = useState(false);
  const run = useSingleFlight(async (input: Input) => {
    setBusy(true);
    await work(input).catch(showFailure);
    setBusy(false);
  });
  return {run, isBusy};
}

/** An action that asks first. It is busy only once she has agreed. */
export function useConfirmedAction<Input = void>(
  question: Question | ((input: Input) => Question),
  work: (input: Input) => Promise<unknown>,
) {
  const {run, isBusy} = useAction(work);
  function ask(input: Input) {
    void askToConfirm(
      typeof question === 'function' ? question(input) : question,
    ).then(agreed => agreed && run(input));
  }
  return {run: ask, isBusy};
}
