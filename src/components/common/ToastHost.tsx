import {useEffect, useRef} from 'react';
import {AccessibilityInfo, View, type Animated} from 'react-native';
import FlashMessage from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {radii, shadows, sizes, spacing} from '../../config/tokens';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {dismissToast, toastStore} from '../../utils/toast';
import {Icon, toneIcons} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

const GLANCE_MS = 2500;
const READ_MS = 6000;

export function ToastHost() {
  const flash = useRef<FlashMessage>(null);
  const {toast} = useStore(toastStore);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const {text, tone = 'accent', action} = toast;
    AccessibilityInfo.announceForAccessibility(text);
    flash.current?.showMessage({
      message: text,
      duration: tone === 'accent' && !action ? GLANCE_MS : READ_MS,
      onHide: () => dismissToast(toast.id),
    });
  }, [toast]);

  // A toast that is sliding out would take its successor with it, so each gets
  // an instance of its own.
  return (
    toast && (
      <FlashMessage
        key={toast.id}
        ref={flash}
        canRegisterAsDefault={false}
        MessageComponent={ToastCard}
        transitionConfig={slideIn}
      />
    )
  );
}

function slideIn(progress: Animated.Value) {
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-140, 0],
  });
  return {transform: [{translateY}]};
}

function ToastCard() {
  const {tones} = useTheme();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {toast} = useStore(toastStore);
  if (!toast) {
    return null;
  }
  const {text, tone = 'accent', action} = toast;
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        {marginTop: top + spacing.xs, backgroundColor: tones[tone].fill},
      ]}>
      <Row style={styles.message}>
        <Icon name={toneIcons[tone]} size={22} tone="onFill" />
        <Text variant="strong" tone="onFill" style={styles.text}>
          {text}
        </Text>
      </Row>
      {action && (
        <Touchable
          onPress={() => {
            dismissToast(toast.id);
            action.onPress();
          }}
          style={styles.action}>
          <Text variant="strong" tone={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// Only the action takes touches: the header beneath stays usable.
const useStyles = themedStyles(({colors}) => ({
  toast: {
    width: '96%',
    maxWidth: 480,
    minHeight: 52,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.compact,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: {flex: 1, padding: spacing.sm, pointerEvents: 'none'},
  text: {flex: 1},
  action: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
}));
