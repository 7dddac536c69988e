import {sortBy, xor} from 'es-toolkit';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import {withAdjustment} from '../../domain/bookings/draft';
import type {BookingLine} from '../../domain/model/booking';
import type {BookingFormState} from '../../hooks/bookingForm/useBookingForm';
import {useLastServices} from '../../hooks/bookingForm/useLastServices';
import {useClient} from '../../hooks/clients/useClient';
import {useServices} from '../../hooks/services/useServices';
import {Card} from '../common/Card';
import {CheckRow} from '../common/CheckRow';
import {Field} from '../common/Field';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {useFormField} from '../common/useFormField';
import {NoServices} from '../services/NoServices';
import {LineSheet} from './LineSheet';
import {ServiceRow} from './ServiceRow';

type Props = {form: BookingFormState};

export function ServicesSection({form}: Props) {
  const {control, draft, opened, member, lines} = form;
  const {t} = useTranslation('bookingForm');
  const chosen = useFormField(control, 'serviceIds');
  const adjustments = useFormField(control, 'adjustments');
  const [adjusting, setAdjusting] = useState<BookingLine>();
  const lastTime = useLastServices(useClient(opened ? null : draft.clientId));
  const lastIds = lastTime.map(({id}) => id);
  const archivedButKept = useServices({archived: true}).filter(({id}) =>
    opened?.services.some(line => line.serviceId === id),
  );
  // In a mixed salon, other trades' services would push hers off the screen.
  const services = sortBy(
    [...useServices(), ...archivedButKept],
    [({id}) => !member?.serviceIds.includes(id)],
  );

  if (services.length === 0) return <NoServices />;
  return (
    <Section title={t('services.title')}>
      {lastTime.length > 0 && (
        <Card compact tone="info" contentStyle={styles.list}>
          <CheckRow
            label={t('services.asLastTime')}
            hint={lastTime.map(({name}) => name).join(' + ')}
            checked={xor(lastIds, chosen.value).length === 0}
            onChange={isOn => chosen.onChange(isOn ? lastIds : [])}
          />
        </Card>
      )}
      <Field hideLabel label={t('services.title')} error={chosen.error}>
        <Card compact contentStyle={styles.list}>
          {services.map((service, index) => (
            <Fragment key={service.id}>
              {service.category !== (services[index - 1]?.category ?? '') && (
                <Text variant="label" tone="accent" style={styles.category}>
                  {service.category || t('services.other')}
                </Text>
              )}
              <ServiceRow
                service={service}
                member={member}
                line={lines.find(line => line.serviceId === service.id)}
                onToggle={() =>
                  chosen.onChange(xor(chosen.value, [service.id]))
                }
                onAdjust={setAdjusting}
              />
            </Fragment>
          ))}
        </Card>
      </Field>
      {adjusting && (
        <LineSheet
          line={adjusting}
          onChange={change =>
            adjustments.onChange(withAdjustment(adjustments.value, change))
          }
          onClose={() => setAdjusting(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0, paddingVertical: spacing.xs},
  category: {paddingTop: spacing.sm},
});
