import type {Box, Point} from './identification';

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
