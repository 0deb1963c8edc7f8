import Toast from 'react-native-toast-message';
import {STORAGE_FULL} from '../../contract';
import {MAX_FILE_MEGABYTES, MAX_MEGAPIXELS} from '../../contract/images/format';
import {i18next} from '../i18n';
import {ApiError} from '../services/api/ApiError';
import {UnreadablePhotoError} from '../services/device/photoErrors';

/** What went wrong and what to do, in the user's language. */
export function describeError(error: unknown): string {
  if (error instanceof UnreadablePhotoError) {
    return i18next.t(`capture.${error.fault}`, {
      megapixels: MAX_MEGAPIXELS,
      megabytes: MAX_FILE_MEGABYTES,
    });
  }
  if (!(error instanceof ApiError)) {
    return i18next.t('errors.storage');
  }
  if (error.details.code === STORAGE_FULL) {
    return i18next.t('errors.serverFull');
  }
  return error.kind === 'unreachable' || error.kind === 'busy'
    ? i18next.t(`errors.${error.kind}`)
    : i18next.t('errors.server');
}

export function showProblem(text: string): void {
  Toast.show({type: 'error', text1: text});
}

export function showError(error: unknown): void {
  showProblem(describeError(error));
}
