import type {
  BackupDeletionQuery,
  BackupPageQuery,
  BackupStep,
  IdentifyReply,
  IdentifyRequest,
  Language,
  Profile,
  SearchQuery,
  Session,
  TranslateRequest,
  VerifyRequest,
} from '../../../../contract';
import {LADYBIRD, replyOf} from '../../../testing/fixtures';
import type {Api, Caller, UploadOptions} from '../Api';
import {ApiError} from '../ApiError';
import {FakeBackups} from './FakeBackups';

/** Canned replies, with switches for delay, errors and being offline. */
export class FakeApi implements Api {
  delayMs = 0;
  offline = false;
  /** The next calls of a route reject with these, one each. */
  errors: Partial<Record<keyof Api, ApiError[]>> = {};

  reply: IdentifyReply = replyOf(LADYBIRD);
  profile: Profile = LADYBIRD;
  /** Found by search and by name. Any other name gets `profile`. */
  catalogue: Profile[] = [];
  catalogueVersion = 'first';
  /** An address not listed here has its first part for an id. */
  accountIds: Record<string, string> = {};

  /** The stored photos' keys. One sent without a key gets `account:content`. */
  photos = new Set<string>();
  photoContents = new Map<string, string>();
  backups = new FakeBackups();
  deletedAccounts: string[] = [];
  identifyRequests: IdentifyRequest[] = [];
  calls: (keyof Api)[] = [];
  mostAtOnce = 0;
  private inFlight = 0;

  private async answer<T>(
    route: keyof Api,
    reply: () => T,
    caller?: Caller,
  ): Promise<T> {
    this.calls.push(route);
    this.mostAtOnce = Math.max(this.mostAtOnce, ++this.inFlight);
    if (this.delayMs) {
      await new Promise(resolve => {
        setTimeout(resolve, this.delayMs);
        if (caller) {
          caller.signal.onabort = resolve;
        }
      });
    }
    this.inFlight--;
    if (this.offline || caller?.signal.aborted) {
      throw new ApiError('unreachable');
    }
    const error = this.errors[route]?.shift();
    if (error) {
      throw error;
    }
    return reply();
  }

  private sessionOf(email: string): Session {
    const id = this.accountIds[email] ?? email.split('@')[0];
    return {
      accessToken: `access-${id}`,
      refreshToken: `refresh-${id}`,
      deletionToken: id,
      user: {id, email, createdAt: '2027-01-01T00:00:00.000Z'},
    };
  }

  health = () =>
    this.answer('health', () => ({
      model: 'fake',
      standInReason: null,
      catalogueVersion: this.catalogueVersion,
    }));
  signInOptions = () =>
    this.answer('signInOptions', () => ({
      emailDelivery: 'email' as const,
      providers: [],
    }));
  requestEmailLink = () =>
    this.answer('requestEmailLink', () => ({emailDelivery: 'email' as const}));
  verifyEmail = (request: VerifyRequest) =>
    this.answer('verifyEmail', () =>
      this.sessionOf('email' in request ? request.email : request.token),
    );
  startSocial = () =>
    this.answer('startSocial', () => ({
      authorizationUrl: 'https://school.example',
      attempt: 'attempt',
    }));
  finishSocial = () =>
    this.answer('finishSocial', () => this.sessionOf('social@example.com'));
  signOut = () => this.answer('signOut', () => undefined);
  deleteAccount = (id: string) =>
    this.answer('deleteAccount', () => {
      const wasGone = this.deletedAccounts.includes(id);
      this.deletedAccounts.push(id);
      return {wasGone};
    });
  species = (name: string, profileLanguage: Language) =>
    this.answer('species', () => ({
      ...(this.catalogue.find(one => one.scientificName === name) ??
        this.profile),
      profileLanguage,
    }));
  search = ({q, offset, limit}: SearchQuery) =>
    this.answer('search', () => {
      const found = this.catalogue
        .filter(({commonName}) => commonName.includes(q))
        .map(one => ({...one, rank: one.rank ?? ('species' as const)}));
      return {
        results: found.slice(offset, offset + limit),
        total: found.length,
      };
    });
  translate = ({language}: TranslateRequest) =>
    this.answer('translate', () => ({
      text: this.profile.description,
      profile: {...this.profile, profileLanguage: language},
    }));
  uploadPhoto = (caller: Caller, photo: Blob, {key}: UploadOptions = {}) =>
    this.answer(
      'uploadPhoto',
      () => {
        const photoKey = key ?? `${caller.accountId}:${photo}`;
        this.photos.add(photoKey);
        this.photoContents.set(photoKey, String(photo));
        return {photoKey};
      },
      caller,
    );
  identify = (caller: Caller, request: IdentifyRequest) =>
    this.answer(
      'identify',
      () => {
        if (!this.photos.has(request.photoKey)) {
          throw new ApiError('refused', {status: 404});
        }
        this.identifyRequests.push(request);
        return this.reply;
      },
      caller,
    );
  deletePhoto = (caller: Caller, photoKey: string) =>
    this.answer(
      'deletePhoto',
      () => {
        if (!this.backups.names(photoKey)) {
          this.photos.delete(photoKey);
        }
      },
      caller,
    );
  downloadPhoto = (caller: Caller, photoKey: string) =>
    this.answer(
      'downloadPhoto',
      () => {
        if (!this.photos.has(photoKey)) {
          throw new ApiError('refused', {status: 404});
        }
        return new Uint8Array(
          new TextEncoder().encode(this.photoContents.get(photoKey)),
        );
      },
      caller,
    );
  listBackups = (caller: Caller) =>
    this.answer('listBackups', () => ({backups: this.backups.list()}), caller);
  sendBackupStep = (caller: Caller, id: string, step: BackupStep) =>
    this.answer(
      'sendBackupStep',
      () => ({
        backup: this.backups.write(id, step),
        missingPhotos: step.put
          .flatMap(({data}) => ('photoKey' in data ? data.photoKey : []))
          .filter(key => !this.photos.has(key)),
      }),
      caller,
    );
  readBackup = (caller: Caller, id: string, query: BackupPageQuery) =>
    this.answer('readBackup', () => this.backups.read(id, query), caller);
  deleteBackup = (
    caller: Caller,
    id: string,
    {revision}: BackupDeletionQuery,
  ) =>
    this.answer(
      'deleteBackup',
      () => this.backups.delete(id, revision),
      caller,
    );
}
