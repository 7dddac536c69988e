import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {Fab} from '../components/common/Fab';
import {Screen} from '../components/common/Screen';
import {ServiceList} from '../components/services/ServiceList';
import {StarterServices} from '../components/services/StarterServices';
import type {ScreenProps} from '../navigation/routes';
import {useSalonStore} from '../store/salonStore';

export default function ServicesScreen({navigation}: ScreenProps<'Services'>) {
  const {t} = useTranslation('services');
  const hasNone = useSalonStore(({services}) => services.size === 0);
  const [isStarting, setStarting] = useState(hasNone);
  const add = () => navigation.navigate('ServiceForm');

  if (isStarting) return <StarterServices onSkip={() => setStarting(false)} />;
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      scroll={false}
      fab={<Fab label={t('new')} onPress={add} />}>
      <ServiceList
        onOpen={serviceId => navigation.navigate('ServiceForm', {serviceId})}
        whenEmpty={
          <EmptyState
            icon="content-cut"
            title={t('empty.title')}
            hint={t('empty.hint')}>
            {hasNone && (
              <Button
                variant="quiet"
                label={t('empty.starter')}
                onPress={() => setStarting(true)}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
