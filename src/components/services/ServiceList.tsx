import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {spacing} from '../../config/tokens';
import {useServiceOrder} from '../../hooks/services/useServiceOrder';
import {useServices} from '../../hooks/services/useServices';
import {useContentPadding} from '../../hooks/useContentPadding';
import {Section} from '../common/Section';
import {ArchivedServiceCard} from './ArchivedServiceCard';
import {ServiceCard} from './ServiceCard';

type Props = {onOpen: (serviceId: string) => void; whenEmpty: ReactNode};

export function ServiceList({onOpen, whenEmpty}: Props) {
  const {t} = useTranslation(['services', 'common']);
  const {services, move} = useServiceOrder();
  const archived = useServices({archived: true});
  const [hasArrows, setArrows] = useState(false);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const padding = useContentPadding({hasFab: true});
  const ordering = services.length > 1 && {
    hint: t('order.hint'),
    action: {
      label: t(hasArrows ? 'common:done' : 'order.arrows'),
      onPress: () => setArrows(!hasArrows),
    },
  };

  return (
    <Animated.ScrollView
      ref={scroller}
      contentContainerStyle={[styles.content, padding]}>
      {services.length === 0 ? (
        whenEmpty
      ) : (
        <Section title={t('order.title')} count={services.length} {...ordering}>
          <Sortable.Grid
            data={services}
            rowGap={spacing.sm}
            scrollableRef={scroller}
            customHandle
            // A touch on the handle is always a drag, however quick.
            dragActivationDelay={0}
            dragActivationFailOffset={Infinity}
            enableActiveItemSnap={false}
            overDrag="vertical"
            activeItemScale={1.03}
            inactiveItemOpacity={1}
            onDragEnd={({fromIndex, toIndex}) => move(fromIndex, toIndex)}
            renderItem={({item, index}) => (
              <ServiceCard
                service={item}
                onOpen={() => onOpen(item.id)}
                arrows={
                  ordering && hasArrows
                    ? {
                        isFirst: index === 0,
                        isLast: index === services.length - 1,
                        onMove: by => move(index, index + by),
                      }
                    : undefined
                }
              />
            )}
          />
        </Section>
      )}
      {archived.length > 0 && (
        <Section
          title={t('archive.title')}
          hint={t('archive.hint')}
          count={archived.length}>
          {archived.map(service => (
            <ArchivedServiceCard key={service.id} service={service} />
          ))}
        </Section>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
});
