import type {AxiosRequestConfig} from 'axios';
import {z} from 'zod';
import {
  ACCOUNT_DELETED_HEADER,
  backupListSchema,
  backupPageSchema,
  backupStepReplySchema,
  emailLinkReplySchema,
  healthSchema,
  identifyReplySchema,
  PHOTO_FIELD,
  profileSchema,
  searchReplySchema,
  sessionSchema,
  signInOptionsSchema,
  socialStartReplySchema,
  translateReplySchema,
  uploadReplySchema,
} from '../../../contract';
import {formatOf} from '../../../contract/images/format';
import type {Api} from './Api';
import {withAuthorisation} from './authorisation';
import {createTransport} from './transport';

// A page of HTML with status 200, as from a hotel's Wi-Fi, is no success.
const noContent = z.literal('').transform((): void => undefined);
const jpegSchema = z
  .instanceof(ArrayBuffer)
  .transform(buffer => new Uint8Array(buffer))
  .refine(bytes => formatOf(bytes) === 'jpeg');

function post(url: string, data: unknown): AxiosRequestConfig {
  return {method: 'POST', url, data};
}

export function createHttpApi(serverUrl: string): Api {
  const send = createTransport(serverUrl);
  const sendAs = withAuthorisation(send);

  return {
    health: () => send({url: '/health'}, healthSchema),
    signInOptions: () => send({url: '/auth/options'}, signInOptionsSchema),
    requestEmailLink: request =>
      send(post('/auth/email-link', request), emailLinkReplySchema),
    verifyEmail: request =>
      send(post('/auth/email-link/verify', request), sessionSchema),
    startSocial: request =>
      send(post('/auth/social/start', request), socialStartReplySchema),
    finishSocial: request => send(post('/auth/social', request), sessionSchema),
    signOut: refreshToken =>
      send(post('/auth/sign-out', {refreshToken}), noContent),
    deleteAccount: async deletionToken => {
      let wasGone = false;
      await send(
        {
          method: 'DELETE',
          url: '/account',
          headers: {Authorization: `Bearer ${deletionToken}`},
        },
        noContent,
        headers => (wasGone = headers[ACCOUNT_DELETED_HEADER] === 'false'),
      );
      return {wasGone};
    },
    species: (scientificName, language) =>
      send(
        {
          url: `/species/${encodeURIComponent(scientificName)}`,
          params: {language},
        },
        profileSchema,
      ),
    search: params => send({url: '/species', params}, searchReplySchema),
    translate: request =>
      send(post('/translate', request), translateReplySchema),
    uploadPhoto: (caller, photo, {key, onProgress} = {}) => {
      const form = new FormData();
      form.append(PHOTO_FIELD, photo);
      return sendAs(caller)(
        {
          ...post('/photos', form),
          params: {key},
          onUploadProgress: ({progress = 0}) => onProgress?.(progress),
          // Left unset, axios calls it URL-encoded, which Android refuses.
          headers: {'Content-Type': 'multipart/form-data'},
        },
        uploadReplySchema,
      );
    },
    identify: (caller, request) =>
      sendAs(caller)(post('/identify', request), identifyReplySchema),
    deletePhoto: (caller, photoKey) =>
      sendAs(caller)({method: 'DELETE', url: `/photos/${photoKey}`}, noContent),
    downloadPhoto: (caller, photoKey) =>
      sendAs(caller)(
        {
          url: `/photos/${photoKey}`,
          responseType: 'arraybuffer',
          // Holds it to a pace, since a weak signal needs more than 30 s.
          onDownloadProgress: () => undefined,
        },
        jpegSchema,
      ),
    listBackups: caller => sendAs(caller)({url: '/backups'}, backupListSchema),
    sendBackupStep: (caller, id, step) =>
      sendAs(caller)(post(`/backups/${id}/steps`, step), backupStepReplySchema),
    readBackup: (caller, id, params) =>
      sendAs(caller)({url: `/backups/${id}/records`, params}, backupPageSchema),
    deleteBackup: (caller, id, params) =>
      sendAs(caller)(
        {method: 'DELETE', url: `/backups/${id}`, params},
        noContent,
      ),
  };
}
