import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {hasMark} from '../../domain/setup/checklist';
import {device} from '../../services';
import {salonApi} from '../../services/api/salonApi';
import {useSalonStore} from '../../store/salonStore';
import {showToast} from '../../utils/toast';
import {useCan} from '../team/useTeam';
import {useAction} from '../useAction';
import {useSalon} from './useSalon';

/** The address of the salon's booking page, or of one member's part of it. */
export function useBookingLink(staffId?: string) {
  const {t} = useTranslation('salon');
  const salon = useSalon();
  const publicUrl = useSalonStore(state => state.publicUrl);
  const isOnChecklist = useCan('manageSettings') && !hasMark(salon, 'link');
  const link = `${publicUrl}/${salon.slug}${staffId ? `?munkatars=${staffId}` : ''}`;

  function handedOn(way: 'shared' | 'copied') {
    if (way === 'copied') showToast({text: t('page.copied')});
    // Sharing works offline too; the step then waits for the next time.
    if (isOnChecklist) salonApi.markSetup({step: 'link'}).catch(noop);
  }

  const copy = useAction(async () => {
    await device().clipboard.copy(link);
    handedOn('copied');
  });
  const share = useAction(async () => {
    const text = t('page.shareText', {salon: salon.name, link});
    const outcome = await device().share(text);
    if (outcome !== 'cancelled') handedOn(outcome);
  });
  const open = useAction(() => device().contact.openUrl(link));

  return {link, copy: copy.run, share: share.run, open: open.run};
}
