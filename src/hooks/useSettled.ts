import {startTransition, useEffect, useState} from 'react';

/**
 * Follows a value once it is on screen, in a render that taps can interrupt.
 * Unlike `useDeferredValue`, it also waits behind a render that was deferred.
 */
export function useSettled<Value>(value: Value, atFirst = value) {
  const [settled, setSettled] = useState(atFirst);
  useEffect(() => startTransition(() => setSettled(value)), [value]);
  return settled;
}
