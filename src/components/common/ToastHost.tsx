import {useDeferredValue, useEffect, useRef} from 'react';
import {AccessibilityInfo, StyleSheet, View, type Animated} from 'react-native';
import FlashMessage from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {palettes, shadows, sizes, spacing} from '../../config/tokens';
import {SchemeContext} from '../../hooks/useTheme';
import {device} from '../../services';
import {dismissToast, toastStore} from '../../utils/toast';
import {Button} from './Button';
import {Icon, toneIcons} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

const GLANCE_MS = 2500;
const READ_MS = 6000;

export function ToastHost() {
  const flash = useRef<FlashMessage>(null);
  const toast = useDeferredValue(useStore(toastStore).toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const {text, tone = 'accent', action} = toast;
    AccessibilityInfo.announceForAccessibility(text);
    const shown = flash.current;
    const usualMs = tone === 'accent' && !action ? GLANCE_MS : READ_MS;
    const show = (duration: number) =>
      shown?.showMessage({
        message: text,
        duration,
        onHide: () => dismissToast(toast.id),
      });
    const {timeToAct} = device();
    if (timeToAct) void timeToAct(usualMs).then(show);
    else show(usualMs);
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

/** Dark in both schemes, so it stands off the header that it covers. */
function ToastCard() {
  const {top} = useSafeAreaInsets();
  const {toast} = useStore(toastStore);
  if (!toast) {
    return null;
  }
  const {id, text, tone = 'accent', action} = toast;
  return (
    <SchemeContext value="dark">
      <View role="alert" style={[styles.toast, {marginTop: top + 6}]}>
        <Row style={styles.message}>
          <Icon name={toneIcons[tone]} size={22} tone={tone} />
          <Text variant="strong" style={styles.text}>
            {text}
          </Text>
        </Row>
        {action && (
          <Button
            variant="quiet"
            label={action.label}
            onPress={() => {
              dismissToast(id);
              action.onPress();
            }}
          />
        )}
      </View>
    </SchemeContext>
  );
}

// Only the action takes touches: the header beneath stays usable.
const styles = StyleSheet.create({
  toast: {
    maxWidth: '94%',
    minHeight: sizes.input,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: sizes.input / 2,
    backgroundColor: palettes.dark.colors.border,
    boxShadow: `${shadows.raised}, ${shadows.floating}`,
    pointerEvents: 'box-none',
  },
  message: {flexShrink: 1, padding: spacing.md, pointerEvents: 'none'},
  text: {flexShrink: 1},
});
