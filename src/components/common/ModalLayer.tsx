import {useEffect, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, shadows, sizes, spacing} from '../../config/tokens';
import {themedStyles} from '../../hooks/useTheme';
import {createLayerStack} from './createLayerStack';

const useIsTopmostModal = createLayerStack();

const ENTRANCE = {duration: 180, easing: Easing.out(Easing.cubic)};
const RISE = {bottom: 160, center: 16};

type Props = {
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
  /** Drawn over the whole window, above the panel. */
  overlay?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A panel over a scrim, closed by the scrim, Escape and Android's back. */
export function ModalLayer({
  label,
  placement,
  onClose,
  children,
  overlay,
  style,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostModal();
  const progress = useSharedValue(0);
  const rise = RISE[placement];
  const fading = useAnimatedStyle(() => ({opacity: progress.get()}));
  const rising = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * rise}],
  }));
  useEffect(() => progress.set(withTiming(1, ENTRANCE)), [progress]);

  const isAtBottom = placement === 'bottom';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={Platform.OS === 'web' && !isTopmost}
      onRequestClose={onClose}>
      {/* A bare responder, since a pressable scrim would take the focus. */}
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          // Or a touch browser goes on to click what lay beneath.
          event.preventDefault();
          onClose();
        }}
        style={[StyleSheet.absoluteFill, styles.scrim, fading]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          isAtBottom && styles.lowStage,
          {paddingTop: insets.top + spacing.xl},
        ]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            styles[placement],
            isAtBottom && {paddingBottom: insets.bottom},
            style,
            rising,
          ]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
}

const useStyles = themedStyles(({colors}) => ({
  scrim: {backgroundColor: colors.scrim},
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  lowStage: {justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.edge}, ${shadows.floating}`,
  },
  bottom: {
    width: '100%',
    maxWidth: sizes.readable,
    borderTopLeftRadius: radii.compact,
    borderTopRightRadius: radii.compact,
  },
  center: {
    width: '85%',
    maxWidth: sizes.dialog,
    marginBottom: spacing.xl,
    borderRadius: radii.card,
  },
}));
