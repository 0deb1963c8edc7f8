import {STORAGE_FULL, UNDELIVERABLE} from '../../contract';
import {describeError} from '../common/errors';
import {i18next} from '../i18n';
import {ApiError} from '../services/api/ApiError';

/** What was being tried: asking for a mail, or one of the ways in. */
export type Attempt = 'mail' | 'code' | 'link' | 'social';

const MAIL_FAILED = 'mail_failed';

function inWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? i18next.t('welcome.minutes', {count: minutes})
    : i18next.t('welcome.hours', {count: Math.ceil(minutes / 60)});
}

export function describeSignInProblem(
  error: unknown,
  attempt: Attempt,
): string {
  if (!(error instanceof ApiError)) {
    return describeError(error);
  }
  const {code, retryAfterSeconds} = error.details;
  if (code === UNDELIVERABLE) {
    return i18next.t('welcome.undeliverable');
  }
  if (code === MAIL_FAILED) {
    return i18next.t('welcome.mailFailed');
  }
  if (error.kind === 'refused') {
    return i18next.t(
      attempt === 'mail' ? 'errors.server' : `welcome.${attempt}Refused`,
    );
  }
  const isLock =
    error.kind === 'busy' &&
    code !== STORAGE_FULL &&
    retryAfterSeconds !== undefined;
  return isLock && (attempt === 'mail' || attempt === 'code')
    ? i18next.t(`welcome.${attempt}Locked`, {time: inWords(retryAfterSeconds)})
    : describeError(error);
}
