import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {PHOTO_LONG_SIDE} from '../../../contract';
import {drawJpeg} from './photos/canvas';
import type {ViewfinderProps} from './types';
import {cameraZoom, maxZoomOf, type ZoomRange} from './zoom';

const BACK_CAMERA: MediaStreamConstraints = {
  video: {facingMode: 'environment', width: {ideal: PHOTO_LONG_SIDE * 1.2}},
};
const FRAME_QUALITY = 0.95;

// The Image Capture standard, which TypeScript's DOM types leave out.
type Capabilities = MediaTrackCapabilities & {
  torch?: boolean;
  zoom?: {min: number; max: number};
};
type Adjustment = MediaTrackConstraintSet & {
  torch?: boolean;
  zoom?: number;
  pointsOfInterest?: {x: number; y: number}[];
};

interface OpenCamera {
  track: MediaStreamTrack;
  range: ZoomRange;
}

// A camera skips the adjustments that it can't make.
function adjust(track: MediaStreamTrack, ...advanced: Adjustment[]): void {
  track.applyConstraints({advanced}).catch(() => {});
}

export function Viewfinder({
  ref,
  active,
  torch,
  zoom,
  onReady,
  onError,
}: ViewfinderProps): ReactElement | null {
  const video = useRef<HTMLVideoElement>(null);
  const [camera, setCamera] = useState<OpenCamera>();

  const failed = useEffectEvent(() => onError());
  const started = useEffectEvent((track: MediaStreamTrack) => {
    const can: Capabilities = track.getCapabilities();
    const range = {
      normal: Math.max(1, can.zoom?.min ?? 1),
      max: can.zoom?.max ?? 1,
    };
    setCamera({track, range});
    onReady({hasTorch: can.torch === true, maxZoom: maxZoomOf(range)});
  });

  useEffect(() => {
    const element = video.current;
    if (!active || !element) {
      return;
    }
    let wanted = true;
    const opening = navigator.mediaDevices.getUserMedia(BACK_CAMERA);
    opening
      .then(async stream => {
        if (wanted) {
          const [track] = stream.getVideoTracks();
          track.onended = () => failed();
          element.srcObject = stream;
          await element.play();
          started(track);
        }
      })
      .catch(() => wanted && failed());
    return () => {
      wanted = false;
      opening.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => {},
      );
    };
  }, [active]);

  useEffect(() => {
    if (camera) {
      adjust(camera.track, {zoom: cameraZoom(zoom, camera.range)}, {torch});
    }
  }, [camera, zoom, torch]);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const element = video.current;
        if (!element?.videoWidth) {
          throw new Error('The camera has no picture yet.');
        }
        const size = {width: element.videoWidth, height: element.videoHeight};
        const frame = await drawJpeg(element, size, FRAME_QUALITY);
        return {uri: URL.createObjectURL(frame)};
      },
      focusAt({x, y}) {
        if (camera && video.current) {
          const {clientWidth, clientHeight} = video.current;
          const point = {x: x / clientWidth, y: y / clientHeight};
          adjust(camera.track, {pointsOfInterest: [point]});
        }
      },
    }),
    [camera],
  );

  return <video ref={video} muted playsInline aria-hidden style={FILL} />;
}

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
