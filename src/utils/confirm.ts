import {create} from 'zustand';
import type {ToneName} from '../config/tokens';
import {i18n} from '../i18n';
import type {IconName} from '../types/icon';
import {afterModalCloses} from './afterModalCloses';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  tone?: ToneName;
  icon?: IconName;
};

type OpenQuestion = {question: Question; answer: (confirmed: boolean) => void};

export const useOpenQuestion = create<OpenQuestion | null>(() => null);

/** Asks in a dialog, and resolves to the answer once the dialog has gone. */
export const askToConfirm = (question: Question) =>
  new Promise<boolean>(resolve => {
    function answer(confirmed: boolean) {
      useOpenQuestion.setState(null);
      afterModalCloses(() => resolve(confirmed));
    }
    useOpenQuestion.getState()?.answer(false);
    useOpenQuestion.setState({question, answer});
  });

export const askToDiscard = () =>
  askToConfirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    tone: 'danger',
    icon: 'pencil-off-outline',
  });
