import {useTranslation} from 'react-i18next';
import {useAction} from '../../hooks/useAction';
import {device} from '../../services';
import {messagesApi} from '../../services/api/messagesApi';
import {Button} from '../common/Button';

type Props = {messageId: string; onOpened?: () => void};

/** Opens the phone's own SMS app with a text that did not go. */
export function SendMyselfButton({messageId, onOpened}: Props) {
  const {t} = useTranslation('messages');
  const {run, isBusy} = useAction(async () => {
    const {to, text} = await messagesApi.compose({id: messageId});
    await device().contact.text(to, text);
    onOpened?.();
  });
  return (
    <Button
      label={t('sendMyself')}
      icon="cellphone-message"
      variant="secondary"
      compact
      grow
      loading={isBusy}
      onPress={run}
    />
  );
}
