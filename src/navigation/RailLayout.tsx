import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Mark} from '../components/brand/Mark';
import {Row} from '../components/common/Row';
import {Text} from '../components/common/Text';
import {sizes, spacing} from '../config/tokens';
import {useLayout} from '../hooks/useLayout';
import {themedStyles} from '../hooks/useTheme';
import {TabButtons} from './TabButtons';
import {TabPill} from './TabPill';
import {useTabNames} from './useTabNames';

const STEP = {x: 0, y: sizes.input + spacing.xs};

type Props = {state: NavigationState; children: ReactNode};

/** Wraps the whole stack, so that a desk has the tabs beside every screen. */
export function RailLayout({state, children}: Props) {
  const styles = useStyles();
  const {isDesk} = useLayout();
  const [tabs] = state.routes;
  const openTab = (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Today';
  const openIndex = useTabNames().findIndex(name => name === openTab);
  return (
    <View style={styles.layout}>
      {isDesk && <Rail openIndex={openIndex} />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const Rail = memo(function Rail({openIndex}: {openIndex: number}) {
  const {t} = useTranslation('shell');
  const styles = useStyles();
  const navigation = useNavigation();
  const {top, left} = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[styles.rail, {paddingTop: top, marginLeft: left}]}>
      <Row style={styles.brand}>
        <Mark size={32} />
        <Text variant="figure" tone="accent">
          {t('appName')}
        </Text>
      </Row>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        <TabPill index={openIndex} step={STEP} style={styles.pill} />
        <TabButtons
          shape="inline"
          openIndex={openIndex}
          onOpen={screen =>
            navigation.navigate('Tabs', {screen, merge: true}, {pop: true})
          }
        />
      </View>
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  layout: {flex: 1, flexDirection: 'row'},
  screens: {flex: 1},
  rail: {
    width: 208,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: {minHeight: sizes.header, paddingHorizontal: spacing.md},
  tabs: {gap: spacing.xs},
  pill: {top: 0, left: 0, right: 0, height: sizes.input},
}));
