import {type FunctionComponent, memo} from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, but a new `onPress` alone is no reason to render it again. */
export function memoControl<Props extends {onPress: () => void}>(
  Control: FunctionComponent<Props>,
) {
  const Memoised = memo(Control);
  return function SteadyControl(props: Props) {
    return <Memoised {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
