import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import {useFileUri} from './photos/files';
import {pathOf} from './photos/paths';

// Remembered, so that a photo seen before is in place at its first frame.
const aspects = new Map<string, number>();

/** A stored photo's width over its height. Undefined until it is measured. */
export function usePhotoAspect(localPhotoUri: string): number | undefined {
  const uri = useFileUri(pathOf(localPhotoUri, 'thumbnail'));
  const [, setMeasured] = useState<string>();
  // As drawn: another component may measure it before the effect runs.
  const aspect = aspects.get(localPhotoUri);
  useEffect(() => {
    const remember = (width: number, height: number): void => {
      aspects.set(localPhotoUri, width / height);
      setMeasured(localPhotoUri);
    };
    if (uri && aspect === undefined) {
      // A file that is gone leaves its frame grey.
      Image.getSize(uri, remember, () => undefined);
    }
  }, [aspect, localPhotoUri, uri]);
  return aspect;
}
