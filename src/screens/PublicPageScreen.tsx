import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/common/Banner';
import {Button} from '../components/common/Button';
import {Screen} from '../components/common/Screen';
import {SettingsRow} from '../components/common/SettingsRow';
import {BookingLinks} from '../components/salon/BookingLinks';
import {SlugSheet} from '../components/salon/SlugSheet';
import {NotificationPrompt} from '../components/settings/NotificationPrompt';
import {SetupIntro} from '../components/setup/SetupIntro';
import {useSalon} from '../hooks/salon/useSalon';
import {useServices} from '../hooks/services/useServices';
import {useCan} from '../hooks/team/useTeam';
import type {ScreenProps} from '../navigation/routes';

export default function PublicPageScreen({
  navigation,
  route,
}: ScreenProps<'PublicPage'>) {
  const {t} = useTranslation('salon');
  const {slug} = useSalon();
  const canChange = useCan('manageSettings');
  const hasOffer = useServices().some(({bookableOnline}) => bookableOnline);
  const [isRenaming, setRenaming] = useState(false);
  const endsSetup = route.params?.step === 'last';
  const toServices = {
    label: t('page.emptyAction'),
    onPress: () => navigation.replace('Services'),
  };

  return (
    <Screen
      title={t('page.title')}
      onBack={navigation.goBack}
      footer={
        endsSetup && (
          <Button
            variant="secondary"
            label={t('page.toToday')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Today'})}
          />
        )
      }>
      {endsSetup && (
        <SetupIntro
          step="link"
          title={t('page.ready')}
          hint={t('page.readyHint')}
        />
      )}
      {!hasOffer && (
        <Banner
          tone="warning"
          title={t('page.empty')}
          text={t('page.emptyHint')}
          action={canChange ? toServices : undefined}
        />
      )}
      <BookingLinks />
      {endsSetup && <NotificationPrompt />}
      {canChange && (
        <SettingsRow
          icon="pencil-outline"
          title={t('slug.change')}
          hint={slug}
          onPress={() => setRenaming(true)}
        />
      )}
      {isRenaming && <SlugSheet onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
