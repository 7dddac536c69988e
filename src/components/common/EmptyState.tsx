import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  radii,
  shadows,
  sizes,
  spacing,
  type ToneName,
} from '../../config/tokens';
import {themedStyles} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {type Action, Button} from './Button';
import {IconDisc} from './IconDisc';
import {Text} from './Text';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: ToneName;
  action?: Action;
  /** Further ways forward, under the main one. */
  children?: ReactNode;
};

export function EmptyState({icon, title, hint, tone, action, children}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <IconDisc icon={icon} tone={tone} size={64} />
      </View>
      <Text variant="title" level={2} align="center">
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  state: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  halo: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  action: {marginTop: spacing.md, paddingHorizontal: spacing.xl},
}));
