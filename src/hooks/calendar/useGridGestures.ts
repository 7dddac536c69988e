import {useRef} from 'react';
import {Platform} from 'react-native';
import {
  type PanGestureConfig,
  type PanGestureDeactivateEvent,
  PointerType,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {isOpen} from '../../domain/bookings/status';
import type {Column} from '../../domain/calendar/columns';
import {gapAt, type Landing, spotAt} from '../../domain/calendar/grid';
import {takesBookings} from '../../domain/team/members';
import type {Minute} from '../../domain/time';
import {useLayout} from '../useLayout';
import {useGridDrag} from './useGridDrag';
import type {GridViewport} from './useGridViewport';

const HOLD_MS = 350;
const SLOP = 8;
const SWIPE = 56;
/** A browser follows a drag with a click on whatever it began on. */
const CLICK_FOLLOWS_MS = 100;

export type GridHandlers = {
  canBlock: (column: Column) => boolean;
  onTapGap: (column: Column, start: Minute) => void;
  onDrop: (landing: Landing) => void;
  onTurnPage: (direction: 1 | -1) => void;
};

/** The whole grid's taps, holds and swipes, so that no block needs its own. */
export function useGridGestures(
  viewport: GridViewport,
  handlers: GridHandlers,
) {
  const {grid, isAtStart, isAtEnd} = viewport;
  const {isDesk} = useLayout();
  const drag = useGridDrag(viewport);
  const pressed = useRef({x: 0, y: 0, absoluteX: 0, absoluteY: 0});
  const isGesturing = useRef(false);

  const panning = (config: PanGestureConfig): PanGestureConfig => ({
    ...config,
    disableReanimated: true,
    maxPointers: 1,
    onBegin: event => {
      pressed.current = event;
    },
    onUpdate: ({absoluteX, absoluteY}) =>
      drag.carry({
        x: absoluteX - pressed.current.absoluteX,
        y: absoluteY - pressed.current.absoluteY,
      }),
  });

  function turnPage({translationX, translationY}: PanGestureDeactivateEvent) {
    if (Math.abs(translationX) < Math.max(SWIPE, Math.abs(translationY)))
      return;
    // Until the last column is in sight, a swipe only scrolls.
    if (translationX < 0 && isAtEnd) handlers.onTurnPage(1);
    if (translationX > 0 && isAtStart) handlers.onTurnPage(-1);
  }

  function release(
    event: PanGestureDeactivateEvent,
    otherwise?: typeof turnPage,
  ) {
    setTimeout(() => (isGesturing.current = false), CLICK_FOLLOWS_MS);
    const landing = drag.drop();
    if (event.canceled) return;
    if (landing) handlers.onDrop(landing);
    else otherwise?.(event);
  }

  function pickUp({alsoGaps}: {alsoGaps: boolean}) {
    const spot = spotAt(grid, pressed.current);
    if (!spot) return;
    const {booking, absence, column} = spot;
    if (
      booking
        ? isOpen(booking.status)
        : alsoGaps && !absence && handlers.canBlock(column)
    ) {
      isGesturing.current = true;
      drag.pickUp(pressed.current, booking);
    }
  }

  const hold = usePanGesture(
    panning({
      activateAfterLongPress: HOLD_MS,
      onActivate: () => pickUp({alsoGaps: true}),
      onDeactivate: event => release(event),
    }),
  );

  const swipe = usePanGesture(
    panning({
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
      onActivate: ({pointerType}) => {
        isGesturing.current = true;
        // At a desk, a mouse drags without holding first.
        if (isDesk && pointerType === PointerType.MOUSE)
          pickUp({alsoGaps: false});
      },
      onDeactivate: event => release(event, turnPage),
    }),
  );

  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SLOP,
    onActivate: point => {
      const spot = spotAt(grid, point);
      if (!spot || spot.booking || spot.absence) return;
      if (!takesBookings(spot.column.member)) return;
      handlers.onTapGap(
        spot.column,
        gapAt(spot.column, spot.minute, grid.hours).from,
      );
    },
  });

  return {
    gesture: useCompetingGestures(hold, swipe, tap),
    landing: drag.landing,
    isGesturing: () => isGesturing.current,
  };
}
