import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {askToDiscard} from '../utils/confirm';

/**
 * Asks before a screen with unsaved changes is left. After a save, call the
 * returned function and then navigate: the form is still dirty at that point.
 */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isAllowed = useRef(false);

  usePreventRemove(isDirty, ({data}) => {
    const leave = () => navigation.dispatch(data.action);
    if (isAllowed.current) {
      leave();
    } else {
      void askToDiscard().then(discard => discard && leave());
    }
  });

  return function allowLeaving() {
    isAllowed.current = true;
  };
}
