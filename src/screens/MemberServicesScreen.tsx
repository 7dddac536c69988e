import {useNavigation} from '@react-navigation/native';
import {isEqual, unionBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {EmptyState} from '../components/common/EmptyState';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {useFormField} from '../components/common/useFormField';
import {MemberGate} from '../components/team/MemberGate';
import {OfferRow} from '../components/team/OfferRow';
import type {Service} from '../domain/model/service';
import type {Staff} from '../domain/model/staff';
import {teamOperations} from '../domain/operations/team';
import {type Offer, offerOf} from '../domain/team/changes';
import {useScreenForm} from '../hooks/useScreenForm';
import {useServices} from '../hooks/useServices';
import {useCan} from '../hooks/useTeam';
import {teamActions} from '../store/teamActions';

function NoServices() {
  const {t} = useTranslation('team', {keyPrefix: 'services.empty'});
  const navigation = useNavigation();
  const add = {
    label: t('action'),
    onPress: () => navigation.navigate('Services'),
  };
  return (
    <EmptyState
      icon="content-cut"
      title={t('title')}
      hint={t('hint')}
      action={useCan('manageSettings') ? add : undefined}
    />
  );
}

function OffersForm({member}: {member: Staff}) {
  const {t} = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const {control, formState, submit} = useScreenForm(
    teamOperations['staff.setServices'].input,
    {id: member.id, offers: []},
    teamActions.setServices,
  );
  const {value: offers, onChange} = useFormField(control, 'offers');

  const offerFor = ({id}: Service): Offer => ({
    ...offerOf(member, id),
    ...offers.find(offer => offer.serviceId === id),
  });
  const isChanged = (offer: Pick<Offer, 'serviceId'>) =>
    !isEqual(offer, offerOf(member, offer.serviceId));
  const change = (...changed: Offer[]) =>
    onChange(
      unionBy(changed, offers, offer => offer.serviceId).filter(isChanged),
    );
  const offersAll = services.every(service => offerFor(service).offered);
  const toggleAll = () =>
    change(...services.map(each => ({...offerFor(each), offered: !offersAll})));

  return (
    <Screen
      title={t('services.title')}
      subtitle={member.name}
      onBack={() => navigation.goBack()}
      footer={
        services.length > 0 && (
          <Button
            label={t('common:save')}
            loading={formState.isSubmitting}
            onPress={submit}
          />
        )
      }>
      {services.length === 0 ? (
        <NoServices />
      ) : (
        <Section
          title={t('services.question')}
          hint={t('services.hint')}
          action={{
            label: t(offersAll ? 'services.none' : 'common:all'),
            onPress: toggleAll,
          }}>
          <Card compact>
            {services.map(service => (
              <OfferRow
                key={service.id}
                service={service}
                offer={offerFor(service)}
                onChange={change}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}

export default function MemberServicesScreen() {
  return <MemberGate screen={OffersForm} edits />;
}
