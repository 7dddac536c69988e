import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../components/common/Card';
import {IconDisc} from '../components/common/IconDisc';
import {Row} from '../components/common/Row';
import {RowText} from '../components/common/RowText';
import {Screen} from '../components/common/Screen';
import {TwoColumns} from '../components/common/TwoColumns';
import {SalonCard} from '../components/salon/SalonCard';
import {NotificationBanner} from '../components/settings/NotificationBanner';
import {NotificationPrompt} from '../components/settings/NotificationPrompt';
import {SettingsGroup} from '../components/settings/SettingsGroup';
import {ThemeSwitch} from '../components/settings/ThemeSwitch';
import {spacing} from '../config/tokens';
import {formatOpeningWeek} from '../domain/setup/openingWeek';
import {useSalon} from '../hooks/salon/useSalon';
import {useTeam} from '../hooks/team/useTeam';

export default function SettingsScreen() {
  const {t} = useTranslation('settings');
  const {hours} = useSalon();
  const isSolo = useTeam().length === 1;
  return (
    <Screen title={t('title')} width="wide">
      <SalonCard />
      <NotificationPrompt />
      <NotificationBanner />
      <TwoColumns
        first={
          <>
            <SettingsGroup
              name="salon"
              hints={{OpeningHours: formatOpeningWeek(hours)}}
            />
            <SettingsGroup name="online" />
            <SettingsGroup
              name="work"
              hints={{Team: isSolo && t('soloTeamHint')}}
            />
          </>
        }
        second={
          <>
            <SettingsGroup name="personal">
              <Card compact contentStyle={styles.theme}>
                <Row gap="md">
                  <IconDisc icon="theme-light-dark" />
                  <RowText variant="heading" title={t('theme.title')} />
                </Row>
                <ThemeSwitch />
              </Card>
            </SettingsGroup>
            <SettingsGroup name="data" />
            <SettingsGroup name="help" />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  theme: {gap: spacing.md},
});
