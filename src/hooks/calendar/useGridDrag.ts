import {clamp} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  blockLanding,
  type Landing,
  moveLanding,
  type Point,
} from '../../domain/calendar/grid';
import type {Booking} from '../../domain/model/booking';
import {device} from '../../services';
import type {GridViewport} from './useGridViewport';

const EDGE = 40;
const TOP_SPEED_PER_FRAME = 10;

type Grip = {
  booking: Booking | undefined;
  /** On the grid. */
  origin: Point;
  /** In the viewport, where it stays while the grid scrolls under it. */
  pressed: Point;
  travelled: Point;
};

/** How hard a finger near an edge pulls, from -1 to 1, once it has gone that way. */
function pullOf(pressed: number, travelled: number, length: number) {
  const position = pressed + travelled;
  const beyond = position - clamp(position, EDGE, length - EDGE);
  return Math.sign(beyond) * travelled > EDGE / 4
    ? clamp(beyond / EDGE, -1, 1)
    : 0;
}

/** Carries a booking, or stretches a blocked time, and scrolls at the edges. */
export function useGridDrag(viewport: GridViewport) {
  const {grid, size, reach, footRoom, across, down} = viewport;
  const grip = useRef<Grip>(undefined);
  const [landing, setLanding] = useState<Landing>();

  function landingOf({booking, origin, pressed, travelled}: Grip) {
    const point = {
      x: pressed.x + travelled.x + across.offset(),
      y: pressed.y + travelled.y + down.offset(),
    };
    return booking
      ? moveLanding(grid, booking, origin, point)
      : blockLanding(grid, origin, point);
  }

  const advance = useEffectEvent(() => {
    if (!grip.current) return;
    const {booking, pressed, travelled} = grip.current;
    const sideways = booking ? pullOf(pressed.x, travelled.x, size.width) : 0;
    const downwards = pullOf(pressed.y, travelled.y, size.height - footRoom);
    if (sideways)
      across.scrollTo(
        across.offset() + sideways * TOP_SPEED_PER_FRAME,
        reach.x,
      );
    if (downwards)
      down.scrollTo(down.offset() + downwards * TOP_SPEED_PER_FRAME, reach.y);
    const next = landingOf(grip.current);
    if (
      next?.index !== landing?.index ||
      next?.from !== landing?.from ||
      next?.to !== landing?.to
    ) {
      setLanding(next);
    }
  });

  const isDragging = landing !== undefined;
  useEffect(() => {
    if (!isDragging) return;
    const releaseScrolling = device().holdScrolling?.();
    let frame = requestAnimationFrame(function step() {
      advance();
      frame = requestAnimationFrame(step);
    });
    return () => {
      cancelAnimationFrame(frame);
      releaseScrolling?.();
    };
  }, [isDragging]);

  return {
    landing,
    pickUp(origin: Point, booking?: Booking) {
      const pressed = {
        x: origin.x - across.offset(),
        y: origin.y - down.offset(),
      };
      grip.current = {booking, origin, pressed, travelled: {x: 0, y: 0}};
      setLanding(landingOf(grip.current));
    },
    carry(travelled: Point) {
      if (grip.current) grip.current.travelled = travelled;
    },
    /** Where it ended, if anything was being dragged. */
    drop() {
      const last = grip.current && landingOf(grip.current);
      grip.current = undefined;
      setLanding(undefined);
      return last;
    },
  };
}
