import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef} from 'react';
import {askToDiscard} from '../utils/confirm';

/**
 * Asks before a screen with unsaved changes is left. Returns the way to leave
 * unasked after a save, when the form is still dirty.
 */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, ({data}) => {
    const proceed = () => navigation.dispatch(data.action);
    if (isSaved.current) proceed();
    else void askToDiscard().then(discard => discard && proceed());
  });

  return function leave(action: NavigationAction = CommonActions.goBack()) {
    isSaved.current = true;
    // If she left during a slow save, this would close some other screen.
    if (navigation.isFocused()) navigation.dispatch(action);
  };
}
