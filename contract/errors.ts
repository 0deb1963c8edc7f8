import {z} from 'zod';

/** The body of every 4xx and 5xx reply. */
export const errorReplySchema = z.object({
  error: z.string().describe('A stable code, such as `photo_too_large`'),
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The refusal (403) that the app explains in its own words. */
export const QUOTA_EXCEEDED = 'quota_exceeded';
