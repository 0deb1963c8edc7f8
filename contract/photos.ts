import {z} from 'zod';

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const PHOTO_FIELD = 'photo';

/** Photos are shrunk to this long side and JPEG quality before upload. */
export const PHOTO_LONG_SIDE = 1600;
export const PHOTO_QUALITY = 0.8;

export const photoKeySchema = z.string().regex(/^[\w-]{1,100}$/);

export const photoParamsSchema = z.object({key: photoKeySchema});

export const uploadReplySchema = z.object({photoKey: photoKeySchema});
export type UploadReply = z.infer<typeof uploadReplySchema>;
