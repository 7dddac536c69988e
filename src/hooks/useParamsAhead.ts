import {useEffect, useState} from 'react';
import {useSettled} from './useSettled';

/**
 * A route's params, with a way to change them that shows at once. The navigator,
 * which renders every screen's frame again, is told just afterwards.
 */
export function useParamsAhead<Params extends object>(
  params: Params | undefined,
  navigation: {setParams(change: NoInfer<Params>): void},
) {
  const [ahead, setAhead] = useState<Params>();
  const isShown = useSettled(ahead) === ahead;
  useEffect(() => {
    if (!ahead || !isShown) return;
    navigation.setParams(ahead);
    // Another tap may have come since this was rendered.
    setAhead(latest => (latest === ahead ? undefined : latest));
  }, [ahead, isShown, navigation]);

  return [
    {...params, ...ahead},
    (change: Params) => setAhead(earlier => ({...earlier, ...change})),
  ] as const;
}
