import {isEqual, sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {lastWithFormula, wrapUp, wrapUpOf} from '../../domain/diary/wrapUp';
import {formatDate, formatHuf} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {useBookingFailure} from '../../hooks/booking/useBookingFailure';
import {useGuestName} from '../../hooks/booking/useGuestName';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {errorText} from '../../i18n/errorText';
import {bookingActions} from '../../store/bookingActions';
import {changeAhead} from '../../store/changeAhead';
import {useSalonStore} from '../../store/salonStore';
import {showSaved} from '../../utils/toast';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Field} from '../common/Field';
import {FormNumberField} from '../common/FormNumberField';
import {FormTextField} from '../common/FormTextField';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';
import {PaymentChips} from './PaymentChips';

type Props = {booking: Booking; onClose: () => void};

export function WrapUpSheet({booking, onClose}: Props) {
  const {t} = useTranslation(['booking', 'common']);
  const name = useGuestName(booking);
  const showBookingFailure = useBookingFailure();
  const earlier = useSalonStore(({bookings}) =>
    lastWithFormula([...bookings.values()], booking),
  );
  const stored = wrapUpOf(booking);
  const {control, formState, watch, setValue, reset, submit} = useCheckedForm(
    wrapUp,
    stored,
    values =>
      changeAhead(booking, {}, seen =>
        bookingActions.update({...seen, ...values}),
      ).then(
        () => {
          onClose();
          showSaved();
        },
        (error: unknown) => showBookingFailure(booking.id, error),
      ),
  );
  const {isDirty, isSubmitting, defaultValues} = formState;
  const {adjustments, payment, formula} = watch();
  const total = sumBy(adjustments, line => line.priceHuf || 0);
  const isOvertaken = !isSubmitting && !isEqual(defaultValues, stored);

  return (
    <Sheet
      title={t('wrapUp.title')}
      subtitle={`${name} · ${formatHuf(total)}`}
      dirty={isDirty}
      onClose={onClose}
      footer={
        isOvertaken ? (
          <Banner
            tone="danger"
            title={errorText('conflict')}
            action={{
              label: t('common:reload'),
              onPress: () => reset(stored, {keepDirtyValues: true}),
            }}
          />
        ) : (
          <Button
            label={t('common:save')}
            loading={isSubmitting}
            onPress={submit}
          />
        )
      }>
      {adjustments.map(({serviceId}, index) => (
        <FormNumberField
          key={serviceId}
          control={control}
          name={`adjustments.${index}.priceHuf`}
          label={t('wrapUp.price', {
            service: booking.services[index]?.nameSnapshot ?? '',
          })}
          unit="huf"
          onSubmit={isOvertaken ? undefined : submit}
        />
      ))}
      <Field label={t('wrapUp.payment')}>
        <PaymentChips
          value={payment}
          onChange={value => setValue('payment', value, {shouldDirty: true})}
        />
      </Field>
      <FormTextField
        multiline
        control={control}
        name="formula"
        label={t('wrapUp.formula')}
        hint={t('wrapUp.formulaHint')}
      />
      {earlier && !formula && (
        <ListRow
          icon="history"
          title={t('wrapUp.lastFormula', {
            date: formatDate(earlier.date, 'short'),
          })}
          hint={earlier.formula}
          onPress={() =>
            setValue('formula', earlier.formula, {shouldDirty: true})
          }
        />
      )}
    </Sheet>
  );
}
