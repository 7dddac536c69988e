import {without} from 'es-toolkit';
import {useEffect, useId} from 'react';
import {create} from 'zustand';

/** Makes a hook that tells each of its callers whether it was mounted last. */
export function createLayerStack() {
  const useStack = create<{ids: string[]}>(() => ({ids: []}));

  return function useIsTopmost({isBase = false} = {}) {
    const id = useId();
    useEffect(() => {
      useStack.setState(({ids}) => ({
        ids: isBase ? [id, ...ids] : [...ids, id],
      }));
      return () => useStack.setState(({ids}) => ({ids: without(ids, id)}));
    }, [id, isBase]);
    return useStack(({ids}) => ids.at(-1) === id);
  };
}
