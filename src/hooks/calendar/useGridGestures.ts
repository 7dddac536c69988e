import {useRef} from 'react';
import {
  type PanGestureDeactivateEvent,
  PointerType,
} from 'react-native-gesture-handler';
import {isOpen} from '../../domain/bookings/status';
import type {Column} from '../../domain/calendar/columns';
import {gapAt, type Landing, spotAt} from '../../domain/calendar/grid';
import {takesBookings} from '../../domain/team/members';
import type {Minute} from '../../domain/time';
import {useLayout} from '../useLayout';
import {useGridDrag} from './useGridDrag';
import type {GridViewport} from './useGridViewport';
import {useRecognisers} from './useRecognisers';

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

  const gesture = useRecognisers(viewport, {
    press: event => {
      pressed.current = event;
    },
    carry: ({absoluteX, absoluteY}) =>
      drag.carry({
        x: absoluteX - pressed.current.absoluteX,
        y: absoluteY - pressed.current.absoluteY,
      }),
    hold: () => pickUp({alsoGaps: true}),
    endHold: event => release(event),
    swipe: ({pointerType}) => {
      isGesturing.current = true;
      // At a desk, a mouse drags without holding first.
      if (isDesk && pointerType === PointerType.MOUSE)
        pickUp({alsoGaps: false});
    },
    endSwipe: event => release(event, turnPage),
    tap: point => {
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
    gesture,
    landing: drag.landing,
    isGesturing: () => isGesturing.current,
  };
}
