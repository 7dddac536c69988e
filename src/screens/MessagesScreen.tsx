import {useTranslation} from 'react-i18next';
import {Card} from '../components/common/Card';
import {LoadFailure} from '../components/common/LoadFailure';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {Skeleton} from '../components/common/Skeleton';
import {SwitchRow} from '../components/common/SwitchRow';
import {TextPreviewCard} from '../components/messages/TextPreviewCard';
import {UsageCard} from '../components/messages/UsageCard';
import {USUAL_MESSAGE_KINDS} from '../domain/model/notification';
import {useSmsUsage} from '../hooks/messages/useMessages';
import {useSalon} from '../hooks/salon/useSalon';
import {useAction} from '../hooks/useAction';
import type {ScreenProps} from '../navigation/routes';
import {settingsApi} from '../services/api/settingsApi';

export default function MessagesScreen({navigation}: ScreenProps<'Messages'>) {
  const {t} = useTranslation('messages');
  const {settings} = useSalon();
  const {data: usage, isLoading, failure, retry} = useSmsUsage();
  const update = useAction(settingsApi.update);
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <Section title={t('usage.title')}>
        {isLoading && <Skeleton rows={1} />}
        <LoadFailure failure={failure} retry={retry} />
        {usage && <UsageCard usage={usage} />}
      </Section>
      <Section title={t('previews.title')} hint={t('previews.hint')}>
        <Card>
          <SwitchRow
            label={t('accents.label')}
            hint={t('accents.hint')}
            value={settings.smsAccents}
            disabled={update.isBusy}
            onChange={smsAccents => update.run({smsAccents})}
          />
        </Card>
        {USUAL_MESSAGE_KINDS.map(kind => (
          <TextPreviewCard key={kind} kind={kind} />
        ))}
      </Section>
    </Screen>
  );
}
