import {File, Paths} from 'expo-file-system';
import {launchImageLibrary} from 'react-native-image-picker';
import type {ChosenFile} from '../types';
import {discardOriginal} from './originals';

const ANDROID_COPY = 'rn_image_picker_lib_temp_';

// On Android the picker makes second copies, and never names or removes them.
function discardCopiesBeside(chosen: ChosenFile[]): void {
  const wanted = new Set(chosen.map(({uri}) => new File(uri).name));
  for (const {name, uri} of Paths.cache.list()) {
    if (name.startsWith(ANDROID_COPY) && !wanted.has(name)) {
      discardOriginal(uri);
    }
  }
}

/** The system's picker needs no permission. None means cancelled. */
export async function choosePhotos(): Promise<ChosenFile[]> {
  const {didCancel, assets, errorCode, errorMessage} = await launchImageLibrary(
    {
      mediaType: 'photo',
      // As many as the system allows: 100 or more.
      selectionLimit: 0,
      // The file as it is: a conversion would drop its date and place.
      assetRepresentationMode: 'current',
    },
  );
  if (didCancel) {
    return [];
  }
  if (!assets) {
    throw new Error(`The gallery gave no photo: ${errorMessage ?? errorCode}`);
  }
  const chosen = assets.map(({uri = '', fileName = '', fileSize = 0}) => ({
    uri,
    name: fileName,
    byteCount: fileSize,
  }));
  discardCopiesBeside(chosen.filter(({uri}) => uri));
  return chosen;
}
