import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBookingLink} from '../../hooks/salon/useBookingLink';
import {useSalon} from '../../hooks/salon/useSalon';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {IconDisc} from '../common/IconDisc';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {SALON_ICONS} from './salonIcons';

export function SalonCard() {
  const {t} = useTranslation('salon');
  const {name, type, city, address} = useSalon();
  const {share} = useBookingLink();
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={SALON_ICONS[type]} size={56} />
        <View style={styles.texts}>
          <Text variant="name">{name}</Text>
          <Text variant="hint" tone="muted">
            {t(`types.${type}`)} · {compact([city, address]).join(', ')}
          </Text>
        </View>
        <IconButton
          icon="share-variant-outline"
          tone="accent"
          label={t('page.shareLink')}
          onPress={share}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1, gap: 2},
});
