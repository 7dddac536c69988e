import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate, formatDuration, formatSpan} from '../../domain/format';
import type {Staff} from '../../domain/model/staff';
import type {AbsenceSubject} from '../../domain/schedule/absenceDraft';
import type {RotaDay} from '../../domain/schedule/rotaWeek';
import {canEditMember, canManageAbsences} from '../../domain/team/access';
import {useAbsenceReasons} from '../../hooks/salon/useSalon';
import {useMe} from '../../hooks/team/useTeam';
import {afterModalCloses} from '../../utils/afterModalCloses';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';
import {AbsenceSheet} from './AbsenceSheet';
import {DayChangeSheet} from './DayChangeSheet';
import {absenceLook, describeAbsenceTimes, describeBreaks} from './describe';

const KINDS = ['sick', 'leave', 'blocked'] as const;

type Props = {member: Staff; day: RotaDay; onClose: () => void};

/** One member's day, and what the user can do about it. */
export function RotaDaySheet({member, day, onClose}: Props) {
  const {t} = useTranslation('rota');
  const me = useMe();
  const reasons = useAbsenceReasons();
  const [subject, setSubject] = useState<AbsenceSubject>();
  const [isChanging, setChanging] = useState(false);
  const {date, shift, exception} = day;
  const manages = canManageAbsences(me, member.id);
  const dayOff = t(exception?.closed ? 'exceptions.closed' : 'dayOff');
  const facts = compact([
    exception?.reason,
    day.isChanged && t('day.changed'),
    describeBreaks(day.breaks),
    day.bookedMin && t('day.booked', {time: formatDuration(day.bookedMin)}),
  ]);

  function closeBoth() {
    setSubject(undefined);
    setChanging(false);
    afterModalCloses(onClose);
  }

  return (
    <Sheet title={member.name} subtitle={formatDate(date)} onClose={onClose}>
      <Card tone="neutral" compact>
        <ListRow
          icon="clock-outline"
          tone={shift ? 'accent' : 'neutral'}
          title={shift ? formatSpan(shift) : dayOff}
          hint={facts.join('\n')}
        />
        {day.away.map(({absence}) => (
          <ListRow
            key={absence.id}
            {...absenceLook(reasons.get(absence.id)?.kind)}
            hint={reasons.get(absence.id)?.note}
            value={describeAbsenceTimes(absence)}
            onPress={manages ? () => setSubject({absence}) : undefined}
          />
        ))}
      </Card>
      {manages &&
        KINDS.map(kind => (
          <ListRow
            key={kind}
            {...absenceLook(kind)}
            title={t(`day.add.${kind}`)}
            onPress={() => setSubject({staffId: member.id, date, kind})}
          />
        ))}
      {canEditMember(me, member) && !exception?.closed && (
        <ListRow
          icon="clock-edit-outline"
          title={t('day.change')}
          onPress={() => setChanging(true)}
        />
      )}
      {subject && <AbsenceSheet {...subject} onClose={closeBoth} />}
      {isChanging && (
        <DayChangeSheet staffId={member.id} day={day} onClose={closeBoth} />
      )}
    </Sheet>
  );
}
