import type {
  BackupDeletionQuery,
  BackupList,
  BackupPage,
  BackupPageQuery,
  BackupStep,
  BackupStepReply,
  EmailLinkReply,
  EmailLinkRequest,
  Health,
  IdentifyReply,
  IdentifyRequest,
  Language,
  Profile,
  SearchQuery,
  SearchReply,
  Session,
  SignInOptions,
  SocialRequest,
  SocialStartReply,
  SocialStartRequest,
  TranslateReply,
  TranslateRequest,
  UploadReply,
  VerifyRequest,
} from '../../../contract';

/** Whose request it is. It is never sent with another account's token. */
export interface Caller {
  accountId: string;
  signal: AbortSignal;
}

export interface UploadOptions {
  /** Named beforehand, the photo can be deleted even if the reply is lost. */
  key?: string;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

/** Every call that fails rejects with an ApiError. */
export interface Api {
  health(): Promise<Health>;
  signInOptions(): Promise<SignInOptions>;
  requestEmailLink(request: EmailLinkRequest): Promise<EmailLinkReply>;
  verifyEmail(request: VerifyRequest): Promise<Session>;
  startSocial(request: SocialStartRequest): Promise<SocialStartReply>;
  finishSocial(request: SocialRequest): Promise<Session>;
  signOut(refreshToken: string): Promise<void>;
  deleteAccount(deletionToken: string): Promise<{wasGone: boolean}>;
  species(scientificName: string, language: Language): Promise<Profile>;
  search(query: SearchQuery): Promise<SearchReply>;
  translate(request: TranslateRequest): Promise<TranslateReply>;
  uploadPhoto(
    caller: Caller,
    photo: Blob,
    options?: UploadOptions,
  ): Promise<UploadReply>;
  identify(caller: Caller, request: IdentifyRequest): Promise<IdentifyReply>;
  deletePhoto(caller: Caller, photoKey: string): Promise<void>;
  downloadPhoto(
    caller: Caller,
    photoKey: string,
  ): Promise<Uint8Array<ArrayBuffer>>;
  listBackups(caller: Caller): Promise<BackupList>;
  sendBackupStep(
    caller: Caller,
    backupId: string,
    step: BackupStep,
  ): Promise<BackupStepReply>;
  readBackup(
    caller: Caller,
    backupId: string,
    query: BackupPageQuery,
  ): Promise<BackupPage>;
  deleteBackup(
    caller: Caller,
    backupId: string,
    query: BackupDeletionQuery,
  ): Promise<void>;
}
