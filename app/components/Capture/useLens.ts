import {type RefObject, useEffect, useRef, useState} from 'react';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import type {CameraAbilities, CameraHandle} from '../../services/device/types';

const ZOOM_STEPS = [1, 2, 4];
const FOCUS_MARK_MS = 1000;

interface Point {
  x: number;
  y: number;
}

interface Lens {
  zoom: number;
  /** For those who can't pinch: one hand, a mouse or a screen reader. */
  stepZoom(): void;
  focusPoint: Point | null;
  gesture: ComposedGesture;
}

export function useLens(
  camera: RefObject<CameraHandle | null>,
  abilities: CameraAbilities | null,
): Lens {
  const maxZoom = abilities?.maxZoom ?? 1;
  const [zoom, setZoom] = useState(1);
  const zoomAtPinch = useRef(1);
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setFocusPoint(null), FOCUS_MARK_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      zoomAtPinch.current = zoom;
    })
    .onUpdate(({scale}) =>
      setZoom(Math.min(maxZoom, Math.max(1, zoomAtPinch.current * scale))),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({x, y}) => {
      camera.current?.focusAt({x, y});
      setFocusPoint({x, y});
    });

  const nextStep = ZOOM_STEPS.map(step => Math.min(step, maxZoom)).find(
    step => step > zoom,
  );
  return {
    zoom,
    stepZoom: () => setZoom(nextStep ?? 1),
    focusPoint,
    gesture: Gesture.Race(pinch, tap),
  };
}
