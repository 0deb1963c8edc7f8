import {useRef, useState} from 'react';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import type {Point} from '../../../contract';
import {
  type Framing,
  insidePhoto,
  photoRect,
  type Rect,
  reframed,
  type Size,
  spotUnder,
  WHOLE_PHOTO,
} from '../../rules/framing';

const DOUBLE_TAP_ZOOM = 3;
/** A finger that moves further than this drags, and does not tap. */
const TAP_SLOP = 10;

export interface Zoom {
  framing: Framing;
  setFraming(framing: Framing): void;
  rect: Rect;
  gesture: ComposedGesture;
}

/** Pinch, drag and double tap. A single tap reports its spot of the photo. */
export function useZoom(
  frame: Size,
  aspect: number,
  onTap: (spot: Point) => void,
): Zoom {
  const [framing, setFraming] = useState(WHOLE_PHOTO);
  const rect = photoRect(frame, aspect, framing);
  const lastScale = useRef(1);
  const move = (change: Parameters<typeof reframed>[3]): void =>
    setFraming(now => reframed(frame, aspect, now, change));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({scale}) => {
      lastScale.current = scale;
    })
    .onUpdate(({focalX: x, focalY: y, scale}) => {
      move({from: {x, y}, scale: scale / lastScale.current});
      lastScale.current = scale;
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onChange(({x, y, changeX, changeY}) =>
      move({from: {x: x - changeX, y: y - changeY}, to: {x, y}}),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(({x, y}) =>
      framing.zoom > 1
        ? setFraming(WHOLE_PHOTO)
        : move({from: {x, y}, scale: DOUBLE_TAP_ZOOM}),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(point => onTap(insidePhoto(spotUnder(point, rect))));

  return {
    framing,
    setFraming,
    rect,
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, drag),
      Gesture.Exclusive(doubleTap, tap),
    ),
  };
}
