import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  type BookingFormOptions,
  useBookingForm,
} from '../../hooks/bookingForm/useBookingForm';
import {Screen} from '../common/Screen';
import {TwoColumns} from '../common/TwoColumns';
import {ClientSection} from './ClientSection';
import {DetailsSection} from './DetailsSection';
import {FormFooter} from './FormFooter';
import {MemberSection} from './MemberSection';
import {MovedBookingCard} from './MovedBookingCard';
import {SeriesScopeSheet} from './SeriesScopeSheet';
import {ServicesSection} from './ServicesSection';
import {WhenSection} from './WhenSection';

type Props = BookingFormOptions & {
  mode: 'create' | 'walkIn' | 'edit' | 'move' | 'tie';
};

export function BookingForm({mode, ...options}: Props) {
  const {t} = useTranslation('bookingForm');
  const navigation = useNavigation();
  const form = useBookingForm(options);
  const moved = mode === 'move' ? form.opened : undefined;
  const whoAndWhen = (
    <>
      {(form.team.length > 1 || !form.member) && <MemberSection form={form} />}
      <WhenSection form={form} offersTimes={mode !== 'walkIn'} />
    </>
  );
  return (
    <Screen
      title={t(`title.${mode}`)}
      onBack={navigation.goBack}
      width={moved ? 'readable' : 'wide'}
      footer={<FormFooter form={form} />}>
      {moved ? (
        <>
          <MovedBookingCard booking={moved} />
          {whoAndWhen}
        </>
      ) : (
        <TwoColumns
          first={
            <>
              <ClientSection form={form} wantsCard={mode === 'tie'} />
              <ServicesSection form={form} />
            </>
          }
          second={
            <>
              {whoAndWhen}
              <DetailsSection form={form} />
            </>
          }
        />
      )}
      {form.scopeQuestion && (
        <SeriesScopeSheet onAnswer={form.scopeQuestion.answer} />
      )}
    </Screen>
  );
}
