import {useEffect, useState} from 'preact/hooks';
import {type Failure, toFailure} from '../api';

type Load<T> = () => Promise<T>;
type Outcome<T> = {load: Load<T>; value?: T; failure?: Failure};

/** Runs a memoised `load`, and never shows the answer to an earlier one. */
export function useLoaded<T>(load: Load<T> | undefined) {
  const [outcome, setOutcome] = useState<Outcome<T>>();
  const [round, setRound] = useState(0);

  useEffect(() => {
    let isWanted = true;
    void load?.()
      .then(
        value => ({value}),
        (error: unknown) => ({failure: toFailure(error)}),
      )
      .then(result => isWanted && setOutcome({load, ...result}));
    return () => void (isWanted = false);
  }, [load, round]);

  const current = outcome?.load === load ? outcome : undefined;
  return {
    value: current?.value,
    failure: current?.failure,
    reload: () => {
      setOutcome(undefined);
      setRound(before => before + 1);
    },
  };
}

export type Loaded<T> = ReturnType<typeof useLoaded<T>>;
