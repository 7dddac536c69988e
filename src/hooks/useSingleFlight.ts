import {useRef} from 'react';

/** Drops calls while one is under way, even before a render can disable them. */
export function useSingleFlight<Input = void>(
  work: (input: Input) => Promise<unknown>,
) {
  const isRunning = useRef(false);
  return (input: Input) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void work(input).finally(() => {
      isRunning.current = false;
    });
  };
}
