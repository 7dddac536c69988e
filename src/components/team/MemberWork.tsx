import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Staff} from '../../domain/model/staff';
import {useServices} from '../../hooks/services/useServices';
import {useToday} from '../../hooks/useNow';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {SettingsRow} from '../common/SettingsRow';
import {AbsenceSheet} from '../rota/AbsenceSheet';
import {ComingAbsences} from '../rota/ComingAbsences';
import {describeWeeks} from '../rota/describe';

type Props = {member: Staff; isEditable: boolean};

/** When she works, what she offers and when she is away. */
export function MemberWork({member, isEditable}: Props) {
  const {t} = useTranslation(['team', 'rota']);
  const navigation = useNavigation();
  const today = useToday();
  const services = useServices();
  const [isAdding, setAdding] = useState(false);
  const staffId = member.id;

  const hours = {
    route: 'MemberHours',
    icon: 'clock-outline',
    title: t('rota:hours.title'),
    hint: describeWeeks(member),
  } as const;
  const offers = {
    route: 'MemberServices',
    icon: 'content-cut',
    title: t('services.title'),
    hint: t('services.summary', {
      offered: services.filter(({id}) => member.serviceIds.includes(id)).length,
      total: services.length,
    }),
  } as const;

  return (
    <>
      {(member.hasColumn ? [hours, offers] : [hours]).map(({route, ...row}) =>
        isEditable ? (
          <SettingsRow
            key={route}
            {...row}
            onPress={() => navigation.navigate(route, {staffId})}
          />
        ) : (
          <Card key={route} compact>
            <ListRow {...row} />
          </Card>
        ),
      )}
      <ComingAbsences
        members={[member]}
        action={{
          icon: 'plus',
          label: t('rota:absence.add'),
          onPress: () => setAdding(true),
        }}
      />
      {isAdding && (
        <AbsenceSheet
          staffId={staffId}
          date={today}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
