import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {radii, sizes, spacing} from '../../config/tokens';
import type {Service} from '../../domain/model/service';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {ServiceSummary} from './ServiceSummary';

type Props = {
  service: Service;
  onOpen: () => void;
  /** Moves it a step at a time, for those who cannot drag. */
  arrows?: {isFirst: boolean; isLast: boolean; onMove: (by: number) => void};
};

export function ServiceCard({service, onOpen, arrows}: Props) {
  const {t} = useTranslation('services');
  const {name} = service;
  return (
    <Card compact testID="service" contentStyle={styles.card}>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="drag-vertical" size={24} tone="muted" />
        </View>
      </Sortable.Handle>
      <Touchable onPress={onOpen} style={styles.body}>
        {arrows ? (
          <Text variant="item">{name}</Text>
        ) : (
          <ServiceSummary service={service} />
        )}
      </Touchable>
      {arrows && (
        <Row style={styles.arrows}>
          <IconButton
            icon="arrow-up"
            tone="accent"
            label={t('order.up', {name})}
            disabled={arrows.isFirst}
            onPress={() => arrows.onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            tone="accent"
            label={t('order.down', {name})}
            disabled={arrows.isLast}
            onPress={() => arrows.onMove(1)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0},
  handle: {
    width: sizes.target,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    padding: spacing.md,
    paddingLeft: 0,
    borderRadius: radii.compact,
    outlineOffset: -2,
  },
  arrows: {paddingRight: spacing.sm},
});
