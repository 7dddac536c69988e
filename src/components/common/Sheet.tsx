import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {askToDiscard} from '../../utils/confirm';
import {IconButton} from './IconButton';
import {ModalLayer} from './ModalLayer';
import {OverlayHost} from './OverlayHost';
import {Row} from './Row';
import {Text} from './Text';

type Props = {
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing, because something typed would be lost. */
  dirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({
  visible = true,
  title,
  subtitle,
  onClose,
  dirty,
  footer,
  children,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isDesk} = useLayout();

  if (!visible) return null;

  async function close() {
    if (!dirty || (await askToDiscard())) {
      onClose();
    }
  }

  return (
    <ModalLayer
      label={title}
      placement={isDesk ? 'center' : 'bottom'}
      onClose={() => void close()}
      overlay={<OverlayHost />}
      style={isDesk && styles.wide}>
      <Row style={styles.header}>
        <View style={styles.titles}>
          <Text variant="title" level={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="hint" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="close"
          label={t('close')}
          onPress={() => void close()}
        />
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ModalLayer>
  );
}

const useStyles = themedStyles(({colors}) => ({
  wide: {maxWidth: 480},
  header: {
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
  },
  titles: {flex: 1, paddingVertical: spacing.xs},
  scroller: {flexGrow: 0, outlineOffset: -2},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
