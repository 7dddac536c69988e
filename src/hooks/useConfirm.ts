import {useTranslation} from 'react-i18next';
import {create} from 'zustand';
import type {ToneName} from '../config/tokens';
import type {IconName} from '../types/icon';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: ToneName;
  icon?: IconName;
};

type State = {
  open: {question: Question; answer: (confirmed: boolean) => void} | null;
  ask: (question: Question) => Promise<boolean>;
};

const useQuestions = create<State>((set, get) => ({
  open: null,
  ask: question =>
    new Promise(resolve => {
      get().open?.answer(false);
      const answer = (confirmed: boolean) => {
        set({open: null});
        resolve(confirmed);
      };
      set({open: {question, answer}});
    }),
}));

/** Gives a function that asks in a dialog and resolves to the answer. */
export function useConfirm() {
  return useQuestions(state => state.ask);
}

export function useOpenQuestion() {
  return useQuestions(state => state.open);
}

export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      tone: 'danger',
      icon: 'pencil-off-outline',
    });
}
