import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../config/tokens';
import {themedStyles} from '../../hooks/useTheme';
import {IconButton} from './IconButton';
import {Text} from './Text';

export type HeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
};

export function Header({title, subtitle, onBack, actions}: HeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />
        )}
        <View style={styles.titles}>
          <Text
            variant={onBack ? 'title' : 'figure'}
            level={1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="hint"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: {flex: 1, paddingHorizontal: spacing.sm},
}));
