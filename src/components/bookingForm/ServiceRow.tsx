import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {linesFor} from '../../domain/bookings/lines';
import {formatDuration, formatHuf} from '../../domain/format';
import type {BookingLine} from '../../domain/model/booking';
import type {Service} from '../../domain/model/service';
import type {Staff} from '../../domain/model/staff';
import {CheckRow} from '../common/CheckRow';
import {IconButton} from '../common/IconButton';

type Props = {
  service: Service;
  member: Staff | undefined;
  /** Its line on the booking, if it is chosen. */
  line: BookingLine | undefined;
  onToggle: () => void;
  onAdjust: (line: BookingLine) => void;
};

export function ServiceRow({service, member, line, onToggle, onAdjust}: Props) {
  const {t} = useTranslation(['bookingForm', 'services']);
  const [listed = service] = member ? linesFor([service], member) : [];
  const {durationMin, priceHuf} = line ?? listed;
  const price = formatHuf(priceHuf);
  const hint = compact([
    formatDuration(durationMin),
    service.priceFrom && priceHuf === listed.priceHuf
      ? t('services:priceFrom', {price})
      : price,
    member &&
      !member.serviceIds.includes(service.id) &&
      t('services.notOffered', {name: member.name}),
  ]);
  return (
    <CheckRow
      label={service.name}
      hint={hint.join(' · ')}
      checked={!!line}
      onChange={onToggle}
      trailing={
        line && (
          <IconButton
            icon="pencil-outline"
            tone="accent"
            label={t('services.adjust', {name: service.name})}
            onPress={() => onAdjust(line)}
          />
        )
      }
    />
  );
}
