import {StackActions, useNavigation} from '@react-navigation/native';
import {groupBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import {useStarterList} from '../../hooks/services/useStarterList';
import {useAction} from '../../hooks/useAction';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {serviceActions} from '../../store/serviceActions';
import {askToDiscard} from '../../utils/confirm';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Screen} from '../common/Screen';
import {Section} from '../common/Section';
import {SetupIntro} from '../setup/SetupIntro';
import {StarterRow} from './StarterRow';

type Props = {onSkip: () => void};

/** A first price list to tick, which leads on to the booking link. */
export function StarterServices({onSkip}: Props) {
  const {t} = useTranslation('services');
  const navigation = useNavigation();
  const {drafts, picked, isDirty, change} = useStarterList();
  const leave = useLeaveGuard(isDirty);
  const save = useAction(async () => {
    await serviceActions.createMany({services: picked});
    leave(StackActions.replace('PublicPage', {step: 'last'}));
  });
  const groups = Object.entries(groupBy(drafts, ({category}) => category));

  async function skip() {
    if (!isDirty || (await askToDiscard())) onSkip();
  }

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={
            picked.length > 0
              ? t('starter.submit', {picked: picked.length})
              : t('starter.none')
          }
          disabled={picked.length === 0}
          loading={save.isBusy}
          onPress={save.run}
        />
      }>
      <SetupIntro
        step="services"
        title={t('starter.title')}
        hint={t('starter.hint')}
      />
      {groups.map(([category, group]) => (
        <Section key={category} title={category}>
          <Card contentStyle={styles.group}>
            {group.map(draft => (
              <StarterRow key={draft.id} draft={draft} onChange={change} />
            ))}
          </Card>
        </Section>
      ))}
      <Button
        variant="secondary"
        label={t('starter.own')}
        onPress={() => void skip()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.xs, paddingVertical: spacing.sm},
});
