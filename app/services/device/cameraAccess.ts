import {useEffect, useState} from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import type {CameraAccess} from './types';

/** Asks on mount, and follows a change made in the system's settings. */
export function useCameraAccess(): CameraAccess {
  const {hasPermission, requestPermission} = useCameraPermission();
  const [withoutIt, setWithoutIt] = useState<CameraAccess>('asking');

  useEffect(() => {
    async function ask(): Promise<CameraAccess> {
      if (!(await getDefaultCameraDevice('back'))) {
        return 'unavailable';
      }
      await requestPermission();
      return 'denied';
    }
    ask().then(setWithoutIt, () => setWithoutIt('unavailable'));
  }, [requestPermission]);

  return hasPermission && withoutIt !== 'unavailable' ? 'granted' : withoutIt;
}
