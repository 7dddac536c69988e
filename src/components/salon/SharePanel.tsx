import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import type {Staff} from '../../domain/model/staff';
import {useBookingLink} from '../../hooks/salon/useBookingLink';
import {useSalon} from '../../hooks/salon/useSalon';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {LinkCode} from './LinkCode';

type Props = {member: Staff | undefined};

export function SharePanel({member}: Props) {
  const {t} = useTranslation('salon', {keyPrefix: 'page'});
  const styles = useStyles();
  const {isDesk} = useLayout();
  const salon = useSalon();
  const {link, copy, share, open} = useBookingLink(member?.id);
  return (
    <Card contentStyle={isDesk && styles.sideBySide}>
      <LinkCode link={link} fileName={`${salon.slug}-qr.png`} />
      <View style={[styles.ways, isDesk && styles.fill]}>
        <View>
          <Text variant="name" align="center">
            {member?.name ?? salon.name}
          </Text>
          <Text variant="hint" tone="muted" align="center">
            {t(member ? 'memberHint' : 'salonHint')}
          </Text>
        </View>
        <View style={styles.link}>
          <Text selectable variant="strong" tone="accent" align="center">
            {link}
          </Text>
        </View>
        <Button icon="content-copy" label={t('copy')} onPress={copy} />
        <Row wrap>
          <Button
            grow
            compact
            variant="secondary"
            icon="share-variant-outline"
            label={t('share')}
            onPress={share}
          />
          <Button
            grow
            compact
            variant="secondary"
            icon="open-in-new"
            label={t('open')}
            onPress={open}
          />
        </Row>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({colors, tones}) => ({
  sideBySide: {flexDirection: 'row', gap: spacing.xl, padding: spacing.xl},
  fill: {flex: 1, justifyContent: 'center'},
  ways: {gap: spacing.md},
  link: {
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.accent.line,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
}));
