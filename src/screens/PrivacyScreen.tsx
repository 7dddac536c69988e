import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '../components/common/Screen';
import {ProseCard} from '../components/help/ProseCard';

export default function PrivacyScreen() {
  const {t} = useTranslation('help');
  const navigation = useNavigation();
  return (
    <Screen title={t('privacy.title')} onBack={navigation.goBack}>
      <ProseCard
        tone="accent"
        title={t('privacy.summaryTitle')}
        paragraphs={[t('privacy.summary')]}
      />
      {t('privacy.sections', {returnObjects: true}).map(section => (
        <ProseCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}
