import {z} from 'zod';

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const PHOTO_FIELD = 'photo';

/** Photos are shrunk to this long side and JPEG quality before upload. */
export const PHOTO_LONG_SIDE = 1600;
export const PHOTO_QUALITY = 0.8;

export const photoKeySchema = z.string().regex(/^[\w-]{1,100}$/);

export const photoParamsSchema = z.object({key: photoKeySchema});

export const uploadQuerySchema = z.object({
  key: photoKeySchema
    .optional()
    .describe('A key of your own, to delete it by even if the reply is lost'),
});

export const uploadReplySchema = z.object({photoKey: photoKeySchema});
export type UploadReply = z.infer<typeof uploadReplySchema>;

/** How long a request may take, and how long an upload may stand still. */
export const REQUEST_TIMEOUT_MS = 30_000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 2;

/**
 * When to give an upload up, now that `newBytes` more have gone through. It
 * starts one timeout away, and is reached by a stall or by less than 2 kB/s.
 */
export function uploadDeadline(
  deadline: number,
  newBytes: number,
  now: number,
): number {
  return Math.min(
    deadline + newBytes / SLOWEST_UPLOAD_BYTES_PER_MS,
    now + REQUEST_TIMEOUT_MS,
  );
}
