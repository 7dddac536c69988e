import {useNavigation} from '@react-navigation/native';
import {partition} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {
  checklistOf,
  hasMark,
  type SetupStep,
} from '../../domain/setup/checklist';
import {useSalon} from '../../hooks/salon/useSalon';
import {useServices} from '../../hooks/services/useServices';
import {useCan} from '../../hooks/team/useTeam';
import {useAction} from '../../hooks/useAction';
import type {SalonRoutes} from '../../navigation/routes';
import {salonApi} from '../../services/api/salonApi';
import type {IconName} from '../../types/icon';
import {showToast} from '../../utils/toast';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {ProgressRing} from '../common/ProgressRing';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Tag} from '../common/Tag';

const STEPS = {
  hours: {icon: 'clock-outline', route: 'OpeningHours'},
  services: {icon: 'content-cut', route: 'Services'},
  link: {icon: 'link-variant', route: 'PublicPage'},
  profile: {icon: 'map-marker-outline', route: 'SalonProfile'},
  rules: {icon: 'calendar-check-outline', route: 'BookingSettings'},
} as const satisfies Record<
  SetupStep,
  {icon: IconName; route: keyof SalonRoutes}
>;

/** Shown to those who can act on it, until it is done or put away. */
export function SetupChecklist() {
  const {t} = useTranslation('salon');
  const navigation = useNavigation();
  const salon = useSalon();
  const canSetUp = useCan('manageSettings');
  const steps = checklistOf(salon, useServices().length > 0);
  const [done, left] = partition(steps, ({isDone}) => isDone);
  const dismiss = useAction(async () => {
    await salonApi.markSetup({step: 'dismissed'});
    showToast({text: t('checklist.dismissed')});
  });
  if (!canSetUp || left.length === 0 || hasMark(salon, 'dismissed')) {
    return null;
  }

  return (
    <Card>
      <Row gap="md">
        <ProgressRing
          label={t('checklist.progress')}
          value={done.length}
          max={steps.length}
        />
        <RowText
          variant="heading"
          title={t('checklist.title')}
          hint={t('checklist.left', {steps: left.length})}
        />
        <IconButton
          icon="close"
          label={t('checklist.dismiss')}
          disabled={dismiss.isBusy}
          onPress={dismiss.run}
        />
      </Row>
      {left.map(({step}) => (
        <ListRow
          key={step}
          icon={STEPS[step].icon}
          title={t(`checklist.steps.${step}.todo`)}
          hint={t(`checklist.steps.${step}.why`)}
          onPress={() => navigation.navigate(STEPS[step].route)}
        />
      ))}
      <Row wrap gap="xs">
        {done.map(({step}) => (
          <Tag
            key={step}
            tone="accent"
            icon="check"
            label={t(`checklist.steps.${step}.done`)}
          />
        ))}
      </Row>
    </Card>
  );
}
