import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {FormScreen} from '../components/common/FormScreen';
import {SegmentedControl} from '../components/common/SegmentedControl';
import {SwitchRow} from '../components/common/SwitchRow';
import {MemberGate} from '../components/team/MemberGate';
import {WeekEditor} from '../components/team/WeekEditor';
import type {Staff} from '../domain/model/staff';
import {useWeeksDraft, WEEK_LETTERS} from '../hooks/team/useWeeksDraft';

function HoursForm({member}: {member: Staff}) {
  const {t} = useTranslation('rota');
  const draft = useWeeksDraft(member);
  const {week, setWeek} = draft;

  return (
    <FormScreen title={t('hours.title')} subtitle={member.name} form={draft}>
      <Card>
        <SwitchRow
          label={t('hours.alternates')}
          hint={t('hours.alternatesHint')}
          value={draft.alternates}
          onChange={draft.setAlternates}
        />
        {draft.alternates && (
          <SegmentedControl
            label={t('hours.week')}
            options={WEEK_LETTERS.map(letter => ({
              value: letter,
              label: t(
                letter === draft.current ? 'hours.thisWeek' : 'hours.nextWeek',
                {letter},
              ),
            }))}
            value={draft.shown}
            onChange={draft.show}
          />
        )}
        {draft.alternates && (
          <Button
            variant="quiet"
            icon="swap-horizontal"
            label={t('hours.swap')}
            onPress={draft.swap}
          />
        )}
      </Card>
      <WeekEditor week={week} onChange={setWeek} />
      {week.some(day => !day.followsSalon) && (
        <Button
          compact
          variant="secondary"
          tone="neutral"
          icon="store-clock-outline"
          label={t('hours.followAll')}
          onPress={() =>
            setWeek(week.map(day => ({...day, followsSalon: true})))
          }
        />
      )}
    </FormScreen>
  );
}

export default function MemberHoursScreen() {
  return <MemberGate screen={HoursForm} edits />;
}
