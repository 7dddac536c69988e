import {xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type BookingStatus, bookingStatus} from '../../domain/model/booking';
import {statusLook} from '../booking/statusLook';
import {CheckRow} from '../common/CheckRow';
import {IconDisc} from '../common/IconDisc';
import {FilterChip} from './FilterChip';

type Props = {
  value: readonly BookingStatus[];
  onChange: (statuses: BookingStatus[]) => void;
};

export function StatusFilter({value, onChange}: Props) {
  const {t} = useTranslation('bookingList', {keyPrefix: 'status'});
  const oneOrAll = value[0] ? statusLook(value[0]).label : t('all');
  return (
    <FilterChip
      title={t('title')}
      icon="filter-variant"
      value={value.length > 1 ? t('some', {number: value.length}) : oneOrAll}>
      {() => (
        <View>
          {bookingStatus.options.map(status => {
            const {label, ...look} = statusLook(status);
            return (
              <CheckRow
                key={status}
                label={label}
                leading={<IconDisc {...look} size={32} />}
                checked={value.includes(status)}
                onChange={() => onChange(xor(value, [status]))}
              />
            );
          })}
        </View>
      )}
    </FilterChip>
  );
}
