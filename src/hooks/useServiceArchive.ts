import {useTranslation} from 'react-i18next';
import type {Service} from '../domain/model/service';
import {serviceActions} from '../store/serviceActions';
import {showToast} from '../utils/toast';
import {useAction} from './useAction';

export function useServiceArchive({id, name}: Service) {
  const {t} = useTranslation(['services', 'common']);
  const restore = useAction(async () => {
    await serviceActions.setArchived({id, archived: false});
    showToast({text: t('archive.restored', {name})});
  });
  const archive = useAction(async () => {
    await serviceActions.setArchived({id, archived: true});
    showToast({
      text: t('archive.done', {name}),
      action: {label: t('common:undo'), onPress: () => restore.run()},
    });
  });
  return {archive, restore};
}
