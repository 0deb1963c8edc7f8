import {type RefObject, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError, showProblem} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {useStack} from '../../navigation/routes';
import {choosePhotos, releaseChosen} from '../../services/device/gallery';
import {currentPlace} from '../../services/device/location';
import type {CameraHandle, ChosenFile} from '../../services/device/types';
import {addPhoto} from '../../store/finds';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {importPhotos, type ImportReport} from '../../store/importing';
import {selectUser} from '../../store/selectors';

export interface PhotoIntake {
  shoot(): void;
  pick(): void;
  busy: boolean;
  problem: string | null;
  /** In words, while several photos are being added. */
  progress: string | null;
  /** Of a pick that left some of its files out. */
  report: ImportReport | null;
  addRepeats(): void;
  closeReport(): void;
}

export function usePhotoIntake(
  camera: RefObject<CameraHandle | null>,
): PhotoIntake {
  const {t} = useTranslation();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const [problem, setProblem] = useState<string | null>(null);
  const [progress, setProgress] = useState<string | null>(null);
  const [report, setReport] = useState<ImportReport | null>(null);
  const locationEnabled = useStoreValue(
    state => selectUser(state)?.locationEnabled,
  );

  useEffect(() => {
    if (locationEnabled) {
      // Asked while the user aims, so that the fix after the shutter is quick.
      void currentPlace();
    }
  }, [locationEnabled]);

  const intake = useAction(
    async (work: () => Promise<void>) => {
      setProblem(null);
      await work().finally(() => setProgress(null));
    },
    error => setProblem(describeError(error)),
  );

  function show(ids: string[]): void {
    if (ids.length === 0 || !stack.isFocused()) {
      return;
    }
    if (ids.length === 1) {
      stack.replace('Identifying', {observationId: ids[0]});
    } else {
      stack.popTo('Tabs', {screen: 'Home'});
    }
  }

  async function shoot(): Promise<void> {
    const photo = await camera.current
      ?.takePhoto()
      .catch(() => setProblem(t('capture.failed')));
    if (photo) {
      show([await dispatch(addPhoto(photo, 'camera'))]);
    }
  }

  async function add(files: ChosenFile[], earlier?: string[]): Promise<void> {
    const total = files.length;
    const outcome = await dispatch(
      importPhotos(files, {
        allowRepeats: earlier !== undefined,
        onProgress: done =>
          total > 1 && setProgress(t('capture.adding', {at: done + 1, total})),
      }),
    );
    const {repeats, refused} = outcome;
    const addedIds = [...(earlier ?? []), ...outcome.addedIds];
    const count = repeats.length + refused.length;
    if (count === 0) {
      show(addedIds);
    } else if (!stack.isFocused()) {
      repeats.forEach(({file}) => releaseChosen(file));
      showProblem(t('capture.leftOut', {count}));
    } else if (total === 1 && refused.length === 1) {
      setProblem(describeError(refused[0].error));
    } else {
      setReport({addedIds, repeats, refused});
    }
  }

  async function pick(): Promise<void> {
    const files = await choosePhotos().catch(() =>
      setProblem(t('capture.galleryFailed')),
    );
    if (files) {
      await add(files);
    }
  }

  const repeatedFiles = report?.repeats.map(({file}) => file) ?? [];
  return {
    shoot: () => intake.run(shoot),
    pick: () => intake.run(pick),
    busy: intake.busy,
    problem,
    progress,
    report,
    addRepeats() {
      setReport(null);
      intake.run(() => add(repeatedFiles, report?.addedIds));
    },
    closeReport() {
      setReport(null);
      repeatedFiles.forEach(releaseChosen);
      show(report?.addedIds ?? []);
    },
  };
}
