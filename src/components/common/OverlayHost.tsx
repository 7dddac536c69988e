import {useEffect, useId} from 'react';
import {create} from 'zustand';
import {useOpenQuestion} from '../../hooks/useConfirm';
import {ConfirmModal} from './ConfirmModal';
import {ToastHost} from './ToastHost';

const useHosts = create<{ids: string[]}>(() => ({ids: []}));

type Props = {
  /** The app's own host, which lies under those of all sheets. */
  root?: boolean;
};

/**
 * Shows toasts and questions. An open modal hides what is outside it, and iOS
 * presents a second modal only from within the first, so each sheet has a
 * host too, and the topmost one speaks.
 */
export function OverlayHost({root}: Props) {
  const id = useId();
  const isTopmost = useHosts(({ids}) => ids.at(-1) === (root ? undefined : id));
  const open = useOpenQuestion();

  useEffect(() => {
    if (root) {
      return;
    }
    useHosts.setState(({ids}) => ({ids: [...ids, id]}));
    return () =>
      useHosts.setState(({ids}) => ({ids: ids.filter(other => other !== id)}));
  }, [id, root]);

  if (!isTopmost) {
    return null;
  }
  return (
    <>
      <ToastHost />
      {open && <ConfirmModal question={open.question} onAnswer={open.answer} />}
    </>
  );
}
