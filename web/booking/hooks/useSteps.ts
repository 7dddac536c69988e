import {useCallback, useEffect, useRef, useState} from 'preact/hooks';
import {type Failure, toFailure} from '../api';
import {type Choice, parseChoice, queryOf, type Step} from '../choice';

/** Steps that the browser's Back button should not lead to again. */
const PASSING: Step[] = ['code', 'gone', 'move', 'cancel'];

function showInAddress(choice: Choice) {
  const query = queryOf(choice);
  if (query === location.search) return;
  history.replaceState(history.state, '', location.pathname + query);
}

/** Where the guest is and what she has chosen, kept in the address. */
export function useSteps(firstQuery: string) {
  const [choice, setChoice] = useState(() => parseChoice(firstQuery));
  const [failure, setFailure] = useState<Failure>();
  const [busy, setBusy] = useState(false);
  const latest = useRef(choice);

  const change = useCallback((changes: Partial<Choice>) => {
    latest.current = {...latest.current, ...changes};
    showInAddress(latest.current);
    setChoice(latest.current);
    setFailure(undefined);
  }, []);

  function go(step: Step, changes: Partial<Choice> = {}) {
    const from = latest.current.step;
    if (from !== step && !PASSING.includes(from)) history.pushState(from, '');
    change({...changes, step});
  }

  function backTo(step: Step) {
    if (history.state === step) history.back();
    else change({step});
  }

  async function attempt(work: () => Promise<void>) {
    if (busy) return;
    setBusy(true);
    setFailure(undefined);
    await work().catch((error: unknown) => setFailure(toFailure(error)));
    setBusy(false);
  }

  useEffect(() => {
    // Only the step is taken from an earlier address, so no choice is lost.
    const follow = () => change({step: parseChoice(location.search).step});
    addEventListener('popstate', follow);
    return () => removeEventListener('popstate', follow);
  }, [change]);

  return {choice, failure, busy, change, go, backTo, attempt};
}

export type Steps = ReturnType<typeof useSteps>;
