import {compact, sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Absence} from '../../domain/model/schedule';
import type {Staff} from '../../domain/model/staff';
import {useAbsenceReasons, useSchedule} from '../../hooks/salon/useSalon';
import {useToday} from '../../hooks/useNow';
import {type Action, Button} from '../common/Button';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';
import {AbsenceSheet} from './AbsenceSheet';
import {absenceLook, describeAbsenceTimes, describeDates} from './describe';

const PAGE = 8;

type Props = {members: readonly Staff[]; action?: Action};

export function ComingAbsences({members, action}: Props) {
  const {t} = useTranslation('rota');
  const today = useToday();
  const reasons = useAbsenceReasons();
  const [shown, setShown] = useState(PAGE);
  const [edited, setEdited] = useState<Absence>();
  const names = new Map(members.map(({id, name}) => [id, name]));
  const coming = sortBy(
    useSchedule().absences.filter(
      ({staffId, toDate}) => names.has(staffId) && toDate >= today,
    ),
    ['fromDate', ({from}) => from ?? ''],
  );

  function rowOf(absence: Absence) {
    const reason = reasons.get(absence.id);
    const look = absenceLook(reason?.kind);
    const whose = names.size > 1 && names.get(absence.staffId);
    const when = compact([
      describeDates({from: absence.fromDate, to: absence.toDate}, today),
      absence.from && describeAbsenceTimes(absence),
      reason?.note,
    ]);
    return (
      <ListRow
        key={absence.id}
        {...look}
        title={compact([whose, look.title]).join(' · ')}
        hint={when.join(' · ')}
        onPress={() => setEdited(absence)}
      />
    );
  }

  return (
    <Section
      title={t('absence.coming')}
      hint={coming.length === 0 ? t('absence.noneComing') : undefined}
      action={action}>
      {coming.length > 0 && (
        <Card tone="neutral">
          {coming.slice(0, shown).map(rowOf)}
          {coming.length > shown && (
            <Button
              variant="quiet"
              label={t('absence.more')}
              onPress={() => setShown(shown * 3)}
            />
          )}
        </Card>
      )}
      {edited && (
        <AbsenceSheet absence={edited} onClose={() => setEdited(undefined)} />
      )}
    </Section>
  );
}
