import {clamp} from 'es-toolkit';
import {useMemo, useRef} from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from 'react-native';

export type ScrollAxis = ReturnType<typeof useScrollAxis>;

/** One direction of a grid's scrolling, for headers to follow and drags to steer. */
export function useScrollAxis(axis: 'x' | 'y') {
  const ref = useRef<ScrollView>(null);
  return useMemo(() => {
    const position = new Animated.Value(0);
    const listeners = new Set<() => void>();
    let offset = 0;
    function arriveAt(next: number) {
      offset = next;
      listeners.forEach(listener => listener());
    }
    return {
      ref,
      position,
      /** Moves what lies outside the scroller along with it. */
      shift: position.interpolate({inputRange: [0, 1], outputRange: [0, -1]}),
      offset: () => offset,
      subscribe: (listener: () => void) => {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      onScroll: Animated.event(
        [{nativeEvent: {contentOffset: {[axis]: position}}}],
        {
          useNativeDriver: Platform.OS !== 'web',
          listener: ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) =>
            arriveAt(nativeEvent.contentOffset[axis]),
        },
      ),
      scrollTo(wanted: number, limit: number) {
        arriveAt(clamp(wanted, 0, Math.max(0, limit)));
        // The scroll event comes a frame later, with the ruler wrong till then.
        position.setValue(offset);
        ref.current?.scrollTo({[axis]: offset, animated: false});
      },
    };
  }, [axis]);
}
