import {type ReactElement, useRef, useState} from 'react';
import {useCameraAccess} from '../../services/device/cameraAccess';
import type {CameraHandle} from '../../services/device/types';
import {LiveCamera} from './LiveCamera';
import {NoCamera} from './NoCamera';
import {usePhotoIntake} from './usePhotoIntake';

export function CaptureScreen(): ReactElement {
  const access = useCameraAccess();
  const [broken, setBroken] = useState(false);
  const camera = useRef<CameraHandle>(null);
  const intake = usePhotoIntake(camera);

  if (broken || access === 'denied' || access === 'unavailable') {
    return <NoCamera denied={access === 'denied'} intake={intake} />;
  }
  return (
    <LiveCamera
      camera={camera}
      allowed={access === 'granted'}
      intake={intake}
      onError={() => setBroken(true)}
    />
  );
}
