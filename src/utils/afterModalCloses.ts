import {Platform} from 'react-native';

const DISMISSAL_MS = 150;

/**
 * Goes between closing one modal and opening or closing another. Done at once,
 * iOS drops the second change, and an empty modal can stay over the whole app.
 * A timer, since an unmounted modal reports no `onDismiss`.
 */
export function afterModalCloses(next: () => void) {
  if (Platform.OS === 'ios') setTimeout(next, DISMISSAL_MS);
  else next();
}
