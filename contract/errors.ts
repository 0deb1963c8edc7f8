import {z} from 'zod';

/** The body of every 4xx and 5xx reply. */
export const errorReplySchema = z.object({
  error: z.string().describe('A stable code, such as `photo_too_large`'),
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

// The codes that the app explains in its own words.

/** 403: the account has too many photos, or too many bytes of them. */
export const QUOTA_EXCEEDED = 'quota_exceeded';
/** 422: the mail server knows that this address does not exist. */
export const UNDELIVERABLE = 'undeliverable';
/** 429: codes or mails are paused for `Retry-After`. Links still work. */
export const TOO_MANY_ATTEMPTS = 'too_many_attempts';
/** 503: the server has no room, for which no photo is to blame. */
export const STORAGE_FULL = 'storage_full';
