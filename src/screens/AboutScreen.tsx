import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {version} from '../../package.json';
import {Mark} from '../components/brand/Mark';
import {Card} from '../components/common/Card';
import {Screen} from '../components/common/Screen';
import {Text} from '../components/common/Text';
import {ProseCard} from '../components/help/ProseCard';
import {spacing} from '../config/tokens';

export default function AboutScreen() {
  const {t} = useTranslation('help');
  const navigation = useNavigation();
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <Card contentStyle={styles.nameplate}>
        <Mark size={96} />
        <Text variant="display" level={2}>
          {t('about.name')}
        </Text>
        <Text align="center">{t('about.tagline')}</Text>
        <Text variant="hint" tone="muted">
          {t('about.version', {version})}
        </Text>
      </Card>
      {t('about.sections', {returnObjects: true}).map(section => (
        <ProseCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameplate: {alignItems: 'center', gap: spacing.sm, padding: spacing.xl},
});
