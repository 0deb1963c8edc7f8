import {type RefObject, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {useStack} from '../../navigation/routes';
import {pickPhoto} from '../../services/device/gallery';
import {currentPlace} from '../../services/device/location';
import type {CameraHandle, RawPhoto} from '../../services/device/types';
import {addPhoto, type PhotoSource} from '../../store/finds';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectUser} from '../../store/selectors';

export interface PhotoIntake {
  shoot(): void;
  pick(): void;
  busy: boolean;
  problem: string | null;
}

export function usePhotoIntake(
  camera: RefObject<CameraHandle | null>,
): PhotoIntake {
  const {t} = useTranslation();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const [problem, setProblem] = useState<string | null>(null);
  const locationEnabled = useStoreValue(
    state => selectUser(state)?.locationEnabled,
  );

  useEffect(() => {
    if (locationEnabled) {
      // Asked while the user aims, so that the shutter finds a fix waiting.
      void currentPlace();
    }
  }, [locationEnabled]);

  const intake = useAction(
    async (source: PhotoSource, getPhoto: () => Promise<RawPhoto | null>) => {
      setProblem(null);
      const photo = await getPhoto().catch(() =>
        setProblem(
          t(source === 'camera' ? 'capture.failed' : 'capture.unreadable'),
        ),
      );
      if (photo) {
        const observationId = await dispatch(addPhoto(photo, source));
        if (stack.isFocused()) {
          stack.replace('Identifying', {observationId});
        }
      }
    },
    error => setProblem(describeError(error)),
  );

  return {
    shoot: () =>
      intake.run('camera', async () => camera.current?.takePhoto() ?? null),
    pick: () => intake.run('gallery', pickPhoto),
    busy: intake.busy,
    problem,
  };
}
