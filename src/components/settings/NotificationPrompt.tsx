import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotificationPermission} from '../../hooks/messages/useNotificationPermission';
import {device} from '../../services';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';

/** Comes before the system's own question, which can be put only once. */
export function NotificationPrompt() {
  const {t} = useTranslation('settings', {keyPrefix: 'notifications'});
  const {status, request} = useNotificationPermission();
  const [isPutOff, setPutOff] = useState(false);
  // Without a gateway it would promise pushes that never come.
  if (status !== 'undecided' || !device().pushToken || isPutOff) return null;
  return (
    <Card
      tone="info"
      actions={
        <>
          <Button
            variant="quiet"
            tone="info"
            label={t('later')}
            onPress={() => setPutOff(true)}
          />
          <Button
            grow
            compact
            tone="info"
            label={t('allow')}
            loading={request.isBusy}
            onPress={request.run}
          />
        </>
      }>
      <Row gap="md" align="flex-start">
        <IconDisc icon="bell-ring-outline" tone="info" />
        <RowText variant="heading" title={t('ask')} hint={t('askHint')} />
      </Row>
    </Card>
  );
}
