import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/common/EmptyState';
import {Screen} from '../components/common/Screen';
import {ServiceForm} from '../components/services/ServiceForm';
import type {ScreenProps} from '../navigation/routes';
import {useSalonStore} from '../store/salonStore';

export default function ServiceFormScreen({
  navigation,
  route,
}: ScreenProps<'ServiceForm'>) {
  const {t} = useTranslation('services');
  const id = route.params?.serviceId;
  const service = useSalonStore(({services}) =>
    id ? services.get(id) : undefined,
  );
  if (service || !id) return <ServiceForm key={id} service={service} />;
  return (
    <Screen title={t('form.editTitle')} onBack={navigation.goBack}>
      <EmptyState
        icon="content-cut"
        title={t('form.missing')}
        action={{
          label: t('title'),
          onPress: () => navigation.popTo('Services'),
        }}
      />
    </Screen>
  );
}
