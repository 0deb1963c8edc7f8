import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  type DeviceFilter,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {ViewfinderProps} from './types';
import {cameraZoom, maxZoomOf, type ZoomRange} from './zoom';

// A Pro iPhone focuses close up only by switching to its ultra-wide lens.
// Android's default back camera already spans its lenses.
const ALL_LENSES: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'],
};

// iOS counts zoom from the widest lens, and Android from the normal one.
function zoomRangeOf(device: CameraDevice, max: number): ZoomRange {
  const startsWide = device.physicalDevices[0]?.type === 'ultra-wide-angle';
  const [firstSwitch = 1] = device.zoomLensSwitchFactors;
  return {normal: startsWide ? firstSwitch : 1, max};
}

// Android rejects an adjustment that a newer one overtakes. The camera's own
// zoom and torch props would report that as a broken camera.
function ignoreRefusal(): void {}

export function Viewfinder({
  ref,
  active,
  torch,
  zoom,
  onReady,
  onError,
}: ViewfinderProps): ReactElement | null {
  const device = useCameraDevice(
    'back',
    Platform.OS === 'ios' ? ALL_LENSES : undefined,
  );
  const output = usePhotoOutput({containerFormat: 'jpeg'});
  const camera = useRef<CameraRef>(null);
  // A new object at each start, since a start resets zoom and torch.
  const [range, setRange] = useState<ZoomRange>();

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const {filePath} = await output.capturePhotoToFile({}, {});
        return {uri: `file://${filePath}`};
      },
      focusAt(point) {
        camera.current?.focusTo(point).catch(ignoreRefusal);
      },
    }),
    [output],
  );

  useEffect(() => {
    if (range) {
      const controller = camera.current?.controller;
      controller?.setZoom(cameraZoom(zoom, range)).catch(ignoreRefusal);
    }
  }, [range, zoom]);

  useEffect(() => {
    if (range) {
      const controller = camera.current?.controller;
      controller?.setTorchMode(torch ? 'on' : 'off').catch(ignoreRefusal);
    }
  }, [range, torch]);

  if (!device) {
    return null;
  }

  const started = (): void => {
    const max = camera.current?.controller?.maxZoom ?? device.maxZoom;
    const current = zoomRangeOf(device, max);
    setRange(current);
    onReady({hasTorch: device.hasTorch, maxZoom: maxZoomOf(current)});
  };

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={active}
      resizeMode="cover"
      onStarted={started}
      onInterruptionEnded={started}
      onError={() => onError()}
    />
  );
}
