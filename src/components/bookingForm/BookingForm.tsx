import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {
  type BookingFormOptions,
  useBookingForm,
} from '../../hooks/useBookingForm';
import {useLayout} from '../../hooks/useLayout';
import {Screen} from '../common/Screen';
import {ClientSection} from './ClientSection';
import {DetailsSection} from './DetailsSection';
import {FormFooter} from './FormFooter';
import {MemberSection} from './MemberSection';
import {MovedBookingCard} from './MovedBookingCard';
import {SeriesScopeSheet} from './SeriesScopeSheet';
import {ServicesSection} from './ServicesSection';
import {WhenSection} from './WhenSection';

type Props = BookingFormOptions & {mode: 'create' | 'walkIn' | 'edit' | 'move'};

export function BookingForm({mode, ...options}: Props) {
  const {t} = useTranslation('bookingForm');
  const form = useBookingForm(options);
  const moved = mode === 'move' ? form.opened : undefined;
  const isSplit = useLayout().isDesk && !moved;
  const half = [styles.stack, isSplit && styles.half];
  return (
    <Screen
      title={t(`title.${mode}`)}
      onBack={options.onClose}
      width={isSplit ? 'wide' : 'readable'}
      footer={<FormFooter form={form} />}>
      <View style={isSplit ? styles.split : styles.stack}>
        {moved ? (
          <MovedBookingCard booking={moved} />
        ) : (
          <View style={half}>
            <ClientSection form={form} />
            <ServicesSection form={form} />
          </View>
        )}
        <View style={half}>
          {(form.team.length > 1 || !form.member) && (
            <MemberSection form={form} />
          )}
          <WhenSection form={form} offersTimes={mode !== 'walkIn'} />
          {!moved && <DetailsSection form={form} />}
        </View>
      </View>
      {form.scopeQuestion && (
        <SeriesScopeSheet onAnswer={form.scopeQuestion.answer} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.lg},
  split: {flexDirection: 'row', gap: spacing.xxl},
  half: {flex: 1},
});
