import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {formatDuration, formatHuf} from '../../domain/format';
import type {Service} from '../../domain/model/service';
import {hasGap} from '../../domain/schedule/footprint';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';

type Props = {service: Service};

export function ServiceSummary({service}: Props) {
  const {t} = useTranslation('services');
  const {name, category, durationMin, priceFrom, bookableOnline} = service;
  const price = formatHuf(service.priceHuf);
  return (
    <View style={styles.summary}>
      <Row wrap justify="space-between" style={styles.nameLine}>
        <Text variant="item" style={styles.name}>
          {name}
        </Text>
        <Text variant="button">
          {priceFrom ? t('priceFrom', {price}) : price}
        </Text>
      </Row>
      <Text variant="hint" tone="muted">
        {compact([formatDuration(durationMin), category]).join(' · ')}
      </Text>
      {(hasGap(service) || !bookableOnline) && (
        <Row wrap gap="xs">
          {hasGap(service) && (
            <Tag
              tone="violet"
              icon="timer-sand"
              label={t('tags.gap', {duration: formatDuration(service.gapMin)})}
            />
          )}
          {!bookableOnline && (
            <Tag icon="eye-off-outline" label={t('tags.notOnline')} />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.xs},
  nameLine: {rowGap: 0},
  name: {flexShrink: 1},
});
