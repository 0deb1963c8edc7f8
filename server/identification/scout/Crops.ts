import {areaOf, type Box, middleOf, type Point} from '../../../contract';

export interface Size {
  width: number;
  height: number;
}

/** A crop's side, over the longer side of its spot. */
const MARGIN = 1.15;
/** An animal whose crop would take this much of the frame is seen well already. */
const FILLS_FROM = 0.25;
/** Of the frame's shorter side: the crop where only a point is known. */
const POINT_CROP = 0.3;
/** A smaller crop than this many pixels is only a blur. */
const SMALLEST_CROP = 150;

/** Chooses square parts of one photo, which stay within its frame. */
export class Crops {
  constructor(
    private readonly frame: Box,
    private readonly photo: Size,
  ) {}

  around(spot: Box): Box {
    return this.square(
      middleOf(spot),
      MARGIN * Math.max(...this.inPixels(spot)),
    );
  }

  at(point: Point): Box {
    return this.square(
      point,
      POINT_CROP * Math.min(...this.inPixels(this.frame)),
    );
  }

  fillsFrame(spot: Box): boolean {
    return areaOf(this.around(spot)) >= FILLS_FROM * areaOf(this.frame);
  }

  clipped(spot: Box): Box {
    const {frame} = this;
    const [x, y] = [Math.max(spot.x, frame.x), Math.max(spot.y, frame.y)];
    return {
      x,
      y,
      width: Math.min(spot.x + spot.width, frame.x + frame.width) - x,
      height: Math.min(spot.y + spot.height, frame.y + frame.height) - y,
    };
  }

  private inPixels({width, height}: Box): [number, number] {
    return [width * this.photo.width, height * this.photo.height];
  }

  private square(middle: Point, pixels: number): Box {
    const {frame, photo} = this;
    const side = Math.max(pixels, SMALLEST_CROP);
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
}
