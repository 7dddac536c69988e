import {useMutation} from '@tanstack/react-query';
import {errorText} from '../i18n/errorText';
import {showToast} from '../utils/toast';

export const showFailure = (error: unknown) =>
  showToast({text: errorText(error), tone: 'danger'});

/** For a button: runs `work`, says while it does, and shows why it failed. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
) {
  const {mutate, isPending} = useMutation({
    mutationFn: (input: Input) => work(input),
    onError: showFailure,
  });
  return {run: mutate, isBusy: isPending};
}
