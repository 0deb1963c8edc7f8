import type {Box, Point} from '../../../contract';

export interface Size {
  width: number;
  height: number;
}

export function middleOf({x, y, width, height}: Box): Point {
  return {x: x + width / 2, y: y + height / 2};
}

export function areaOf({width, height}: Box): number {
  return width * height;
}

export function contains({x, y, width, height}: Box, point: Point): boolean {
  return (
    point.x >= x &&
    point.x <= x + width &&
    point.y >= y &&
    point.y <= y + height
  );
}

/** From shares of `view` to shares of the photo that the view is a part of. */
export function placedIn(view: Box, box: Box): Box {
  return {
    x: view.x + box.x * view.width,
    y: view.y + box.y * view.height,
    width: box.width * view.width,
    height: box.height * view.height,
  };
}

export function inPixels(box: Box, photo: Size): Size {
  return {width: box.width * photo.width, height: box.height * photo.height};
}

/** A square of `side` pixels about a point, moved or cut to stay in the frame. */
export function squareAt(
  middle: Point,
  side: number,
  frame: Box,
  photo: Size,
): Box {
  const width = Math.min(side / photo.width, frame.width);
  const height = Math.min(side / photo.height, frame.height);
  const start = (at: number, from: number, room: number): number =>
    Math.min(Math.max(at, from), from + room);
  return {
    x: start(middle.x - width / 2, frame.x, frame.width - width),
    y: start(middle.y - height / 2, frame.y, frame.height - height),
    width,
    height,
  };
}
