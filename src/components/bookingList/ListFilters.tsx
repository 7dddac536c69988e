import {useTranslation} from 'react-i18next';
import type {ListFilter} from '../../domain/diary/listFilter';
import {useColumns, useMember} from '../../hooks/team/useTeam';
import type {SalonRoutes} from '../../navigation/routes';
import {useSalonStore} from '../../store/salonStore';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {RadioList} from '../common/RadioList';
import {memberChoices} from '../team/memberChoices';
import {FilterChip} from './FilterChip';
import {PeriodFilter} from './PeriodFilter';
import {StatusFilter} from './StatusFilter';

type Props = {
  filter: ListFilter;
  onChange: (parameters: NonNullable<SalonRoutes['BookingList']>) => void;
};

export function ListFilters({filter, onChange}: Props) {
  const {t} = useTranslation(['bookingList', 'booking', 'common']);
  const {staffId, serviceId, source, payment} = filter;
  const columns = useColumns();
  const member = useMember(staffId);
  const service = useSalonStore(({services}) => services.get(serviceId ?? ''));
  // These come only from a figure of the overview, so they can only be removed.
  const given = {
    serviceId: serviceId && (service?.name ?? t('unknown')),
    source: source && t(`booking:source.${source}`),
    payment: payment && t(`booking:payment.${payment}`),
  };

  return (
    <ChipRow scroll label={t('filters')}>
      {Object.entries(given).map(([name, label]) =>
        label ? (
          <Chip
            key={name}
            icon="close"
            label={label}
            aria-label={t('remove', {filter: label})}
            onPress={() => onChange({[name]: undefined})}
          />
        ) : null,
      )}
      <PeriodFilter value={filter} onChange={onChange} />
      {(columns.length > 1 || !!staffId) && (
        <FilterChip
          title={t('member.title')}
          icon="account-outline"
          value={
            staffId ? (member?.name ?? t('unknown')) : t('common:everyone')
          }>
          {close => (
            <RadioList<string | undefined>
              label={t('member.title')}
              options={[
                {value: undefined, label: t('common:everyone')},
                ...memberChoices(columns),
              ]}
              value={staffId}
              onChange={id => {
                close();
                onChange({staffId: id});
              }}
            />
          )}
        </FilterChip>
      )}
      <StatusFilter
        value={filter.statuses}
        onChange={statuses =>
          onChange({statuses: statuses.join() || undefined})
        }
      />
    </ChipRow>
  );
}
