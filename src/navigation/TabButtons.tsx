import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../components/common/Icon';
import {Text} from '../components/common/Text';
import {Touchable} from '../components/common/Touchable';
import {radii, sizes, spacing} from '../config/tokens';
import type {IconName} from '../types/icon';
import type {TabName} from './routes';
import {useTabNames} from './useTabNames';

const ICONS: Record<TabName, IconName> = {
  Today: 'white-balance-sunny',
  Calendar: 'calendar-month-outline',
  Clients: 'account-heart-outline',
  Overview: 'chart-box-outline',
  Settings: 'cog-outline',
};

type Props = {
  shape: 'stacked' | 'inline';
  openIndex: number;
  onOpen: (name: TabName) => void;
};

export function TabButtons({shape, openIndex, onOpen}: Props) {
  const {t} = useTranslation('shell');
  const isStacked = shape === 'stacked';

  return useTabNames().map((name, index) => {
    const isOpen = index === openIndex;
    const tone = isOpen ? 'accent' : 'muted';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isOpen}
        onPress={() => onOpen(name)}
        style={[styles.tab, styles[shape]]}>
        <Icon name={ICONS[name]} tone={tone} size={24} />
        <Text
          variant={isStacked ? 'caption' : 'item'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={isStacked && styles.smallLabel}>
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  tab: {alignItems: 'center', borderRadius: radii.pill},
  stacked: {flex: 1, justifyContent: 'center'},
  inline: {
    height: sizes.input,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  smallLabel: {fontWeight: '600', letterSpacing: -0.2},
});
