import {useMemo} from 'react';
import {Platform} from 'react-native';
import {
  type PanGestureConfig,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import type {Point} from '../../domain/calendar/grid';
import type {GridViewport} from './useGridViewport';

const HOLD_MS = 350;
const SLOP = 8;

type Pan = Required<PanGestureConfig>;

type Handlers = {
  press: Pan['onBegin'];
  carry: (finger: {absoluteX: number; absoluteY: number}) => void;
  hold: () => void;
  endHold: Pan['onDeactivate'];
  swipe: Pan['onActivate'];
  endSwipe: Pan['onDeactivate'];
  tap: (point: Point) => void;
};

/** Tells holds, swipes and taps apart. New handlers set nothing up afresh. */
export function useRecognisers(
  {isAtStart, isAtEnd}: GridViewport,
  handlers: Handlers,
) {
  const latest = useLatestCallback(() => handlers);
  const {hold, swipe, tap} = useMemo(() => {
    const panning: PanGestureConfig = {
      disableReanimated: true,
      maxPointers: 1,
      onBegin: event => latest().press(event),
      onUpdate: event => latest().carry(event),
    };
    const hold: PanGestureConfig = {
      ...panning,
      activateAfterLongPress: HOLD_MS,
      onActivate: () => latest().hold(),
      onDeactivate: event => latest().endHold(event),
    };
    const swipe: PanGestureConfig = {
      ...panning,
      // A browser keeps the touches that it scrolls with to itself.
      ...(Platform.OS === 'web'
        ? {minDistance: 2 * SLOP}
        : {
            enabled: isAtStart || isAtEnd,
            activeOffsetX: [
              isAtEnd ? -SLOP : -Number.MAX_SAFE_INTEGER,
              isAtStart ? SLOP : Number.MAX_SAFE_INTEGER,
            ],
            failOffsetY: [-SLOP, SLOP],
          }),
      onActivate: event => latest().swipe(event),
      onDeactivate: event => latest().endSwipe(event),
    };
    const tap: TapGestureConfig = {
      disableReanimated: true,
      maxDistance: SLOP,
      onActivate: point => latest().tap(point),
    };
    return {hold, swipe, tap};
  }, [isAtStart, isAtEnd, latest]);

  return useCompetingGestures(
    usePanGesture(hold),
    usePanGesture(swipe),
    useTapGesture(tap),
  );
}
