import {useTranslation} from 'react-i18next';
import type {Service} from '../../domain/model/service';
import {serviceActions} from '../../store/serviceActions';
import {showToast, undoAction} from '../../utils/toast';

export function useServiceArchive({id, name}: Service) {
  const {t} = useTranslation('services');

  async function restore() {
    await serviceActions.setArchived({id, archived: false});
    showToast({text: t('archive.restored', {name})});
  }

  async function archive() {
    await serviceActions.setArchived({id, archived: true});
    showToast({text: t('archive.done', {name}), action: undoAction(restore)});
  }

  return {archive, restore};
}
