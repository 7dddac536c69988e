import {createStore} from 'zustand';
import type {ToneName} from '../config/tokens';
import {i18n} from '../i18n';
import {errorText} from '../i18n/errorText';

type Toast = {
  text: string;
  /** Success unless said otherwise. */
  tone?: ToneName;
  action?: {label: string; onPress: () => void};
};

export const toastStore = createStore<{toast: (Toast & {id: number}) | null}>(
  () => ({toast: null}),
);

let lastId = 0;

export function showToast(toast: Toast) {
  toastStore.setState({toast: {...toast, id: ++lastId}});
}

export const showSaved = () => showToast({text: i18n.t('saved')});

export const showFailure = (error: unknown) =>
  showToast({text: errorText(error), tone: 'danger'});

/** A toast's way back, which says so if it fails. */
export const undoAction = (undo: () => Promise<unknown>) => ({
  label: i18n.t('undo'),
  onPress: () => void undo().catch(showFailure),
});

/** Leaves a newer toast that has taken this one's place alone. */
export function dismissToast(id: number) {
  if (id === lastId) {
    toastStore.setState({toast: null});
  }
}
