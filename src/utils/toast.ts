import {createStore} from 'zustand';
import type {ToneName} from '../config/tokens';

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

/** Leaves a newer toast that has taken this one's place alone. */
export function dismissToast(id: number) {
  if (id === lastId) {
    toastStore.setState({toast: null});
  }
}
