import type {Point} from '../../../contract';
import {insidePhoto, MAX_ZOOM} from '../../rules/framing';
import type {Pointing} from './usePointing';
import type {Zoom} from './useZoom';

export const DIRECTIONS = {
  left: {x: -1, y: 0},
  up: {x: 0, y: -1},
  down: {x: 0, y: 1},
  right: {x: 1, y: 0},
};
export type Direction = keyof typeof DIRECTIONS;

/** Of the part of the photo that is in view. */
const STEP = 0.1;

export interface Steering {
  step(direction: Direction): void;
  zoomBy(factor: number): void;
  onKeyDown(event: {nativeEvent: {key: string}}): void;
}

/** What the gestures do, for a mouse, a keyboard and a screen reader. */
export function useSteering(
  {framing, setFraming}: Zoom,
  pointing: Pointing | undefined,
): Steering {
  const spot: Point = pointing?.ring ?? insidePhoto(framing.centre);
  const step = (direction: Direction): void => {
    const {x, y} = DIRECTIONS[direction];
    const centre = insidePhoto({
      x: spot.x + (x * STEP) / framing.zoom,
      y: spot.y + (y * STEP) / framing.zoom,
    });
    pointing?.pointAt(centre);
    setFraming({...framing, centre});
  };
  const zoomBy = (factor: number): void =>
    setFraming({
      centre: spot,
      zoom: Math.min(MAX_ZOOM, Math.max(1, framing.zoom * factor)),
    });
  const keys: Record<string, (() => void) | undefined> = {
    ArrowLeft: () => step('left'),
    ArrowUp: () => step('up'),
    ArrowDown: () => step('down'),
    ArrowRight: () => step('right'),
    '+': () => zoomBy(2),
    '-': () => zoomBy(1 / 2),
  };
  return {
    step,
    zoomBy,
    onKeyDown: ({nativeEvent}) => keys[nativeEvent.key]?.(),
  };
}
