import {type Box, middleOf, type Point} from '../../contract';

export interface Size {
  width: number;
  height: number;
}

/** In a frame's own units, from its top left. */
export interface Rect extends Size {
  left: number;
  top: number;
}

/** How a photo lies in a frame. At zoom 1 all of it just fits. */
export interface Framing {
  /** The spot that is as near to the frame's middle as the edges allow. */
  centre: Point;
  zoom: number;
}

export const WHOLE_PHOTO: Framing = {centre: {x: 0.5, y: 0.5}, zoom: 1};
export const MAX_ZOOM = 8;

/** How much of its frame a subject takes, so that its mark has room. */
const SUBJECT_SHARE = 0.8;

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function insidePhoto({x, y}: Point): Point {
  return {x: clamp(x, 0, 1), y: clamp(y, 0, 1)};
}

/** `aspect` is the photo's width over its height. */
function fitted(frame: Size, aspect: number): Size {
  const width = Math.min(frame.width, frame.height * aspect);
  return {width, height: width / aspect};
}

function offset(frame: number, photo: number, centre: number): number {
  return photo <= frame
    ? (frame - photo) / 2
    : clamp(frame / 2 - centre * photo, frame - photo, 0);
}

export function photoRect(
  frame: Size,
  aspect: number,
  {centre, zoom}: Framing,
): Rect {
  const width = fitted(frame, aspect).width * zoom;
  const height = width / aspect;
  return {
    width,
    height,
    left: offset(frame.width, width, centre.x),
    top: offset(frame.height, height, centre.y),
  };
}

/** Enlarges the box, and leaves bars only where it would not fit otherwise. */
export function framingOf(frame: Size, aspect: number, box: Box): Framing {
  const {width, height} = fitted(frame, aspect);
  const covering = Math.max(frame.width / width, frame.height / height);
  const holding = Math.min(
    frame.width / (width * box.width),
    frame.height / (height * box.height),
  );
  const zoom = Math.max(holding * SUBJECT_SHARE, Math.min(covering, holding));
  return {centre: middleOf(box), zoom: clamp(zoom, 1, MAX_ZOOM)};
}

/** The spot of the photo that lies under a point of the frame. */
export function spotUnder({x, y}: Point, photo: Rect): Point {
  return {x: (x - photo.left) / photo.width, y: (y - photo.top) / photo.height};
}

/** Zooms by `scale` around the frame's point `from`, and drags that to `to`. */
export function reframed(
  frame: Size,
  aspect: number,
  framing: Framing,
  {from, to = from, scale = 1}: {from: Point; to?: Point; scale?: number},
): Framing {
  const held = spotUnder(from, photoRect(frame, aspect, framing));
  const zoom = clamp(framing.zoom * scale, 1, MAX_ZOOM);
  const {width, height} = photoRect(frame, aspect, {...framing, zoom});
  return {
    zoom,
    centre: {
      x: held.x + (frame.width / 2 - to.x) / width,
      y: held.y + (frame.height / 2 - to.y) / height,
    },
  };
}
