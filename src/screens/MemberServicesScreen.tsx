import {isEqual, unionBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/common/Card';
import {FormScreen} from '../components/common/FormScreen';
import {Section} from '../components/common/Section';
import {useFormField} from '../components/common/useFormField';
import {NoServices} from '../components/services/NoServices';
import {MemberGate} from '../components/team/MemberGate';
import {OfferRow} from '../components/team/OfferRow';
import type {Service} from '../domain/model/service';
import type {Staff} from '../domain/model/staff';
import {teamOperations} from '../domain/operations/team';
import {type Offer, offerOf} from '../domain/team/changes';
import {useServices} from '../hooks/services/useServices';
import {useScreenForm} from '../hooks/useScreenForm';
import {teamActions} from '../store/teamActions';

function OffersForm({member}: {member: Staff}) {
  const {t} = useTranslation(['team', 'common']);
  const services = useServices();
  const form = useScreenForm(
    teamOperations['staff.setServices'].input,
    {id: member.id, offers: []},
    teamActions.setServices,
  );
  const {value: offers, onChange} = useFormField(form.control, 'offers');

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
    <FormScreen
      title={t('services.title')}
      subtitle={member.name}
      form={form}
      button={{disabled: services.length === 0}}>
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
    </FormScreen>
  );
}

export default function MemberServicesScreen() {
  return <MemberGate screen={OffersForm} edits />;
}
