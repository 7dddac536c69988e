import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../components/common/Card';
import {IconDisc} from '../components/common/IconDisc';
import {Row} from '../components/common/Row';
import {RowText} from '../components/common/RowText';
import {Screen} from '../components/common/Screen';
import {SalonCard} from '../components/salon/SalonCard';
import {NotificationBanner} from '../components/settings/NotificationBanner';
import {NotificationPrompt} from '../components/settings/NotificationPrompt';
import {SettingsGroup} from '../components/settings/SettingsGroup';
import {ThemeSwitch} from '../components/settings/ThemeSwitch';
import {spacing} from '../config/tokens';
import {formatOpeningWeek} from '../domain/setup/openingWeek';
import {useLayout} from '../hooks/useLayout';
import {useSalon} from '../hooks/useSalon';
import {useTeam} from '../hooks/useTeam';

export default function SettingsScreen() {
  const {t} = useTranslation('settings');
  const {isDesk} = useLayout();
  const {hours} = useSalon();
  const isSolo = useTeam().length === 1;
  const column = [styles.stack, isDesk && styles.half];
  return (
    <Screen title={t('title')} width={isDesk ? 'wide' : 'readable'}>
      <SalonCard />
      <NotificationPrompt />
      <NotificationBanner />
      <View style={isDesk ? styles.sideBySide : styles.stack}>
        <View style={column}>
          <SettingsGroup
            name="salon"
            hints={{OpeningHours: formatOpeningWeek(hours)}}
          />
          <SettingsGroup name="online" />
          <SettingsGroup
            name="work"
            hints={{Team: isSolo && t('soloTeamHint')}}
          />
        </View>
        <View style={column}>
          <SettingsGroup name="personal">
            <Card compact contentStyle={styles.stack}>
              <Row gap="md">
                <IconDisc icon="theme-light-dark" />
                <RowText variant="heading" title={t('theme.title')} />
              </Row>
              <ThemeSwitch />
            </Card>
          </SettingsGroup>
          <SettingsGroup name="data" />
          <SettingsGroup name="help" />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  sideBySide: {flexDirection: 'row', gap: spacing.xl},
  half: {flex: 1},
});
