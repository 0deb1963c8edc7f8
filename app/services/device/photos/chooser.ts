import {File, Paths} from 'expo-file-system';
import {launchImageLibrary} from 'react-native-image-picker';
import {discardOriginal} from './originals';

const ANDROID_COPY = 'rn_image_picker_lib_temp_';

// On Android the picker makes a second copy, and never names or removes it.
function discardCopiesBeside(uri: string): void {
  const {name: chosen} = new File(uri);
  for (const {name, uri: copy} of Paths.cache.list()) {
    if (name.startsWith(ANDROID_COPY) && name !== chosen) {
      discardOriginal(copy);
    }
  }
}

/** The system's picker needs no permission. Null means cancelled. */
export async function choosePhoto(): Promise<string | null> {
  const {didCancel, assets, errorCode, errorMessage} = await launchImageLibrary(
    // The file as it is: a conversion would drop its date and place.
    {mediaType: 'photo', assetRepresentationMode: 'current'},
  );
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`The gallery gave no photo: ${errorMessage ?? errorCode}`);
  }
  discardCopiesBeside(uri);
  return uri;
}
