import {useOpenQuestion} from '../../utils/confirm';
import {ConfirmModal} from './ConfirmModal';
import {createLayerStack} from './createLayerStack';
import {ToastHost} from './ToastHost';

const useIsTopmostHost = createLayerStack();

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
  const isTopmost = useIsTopmostHost({isBase: root});
  const open = useOpenQuestion();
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
