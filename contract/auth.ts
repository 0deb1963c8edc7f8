import {z} from 'zod';
import {requestedLanguageSchema} from './language';

/**
 * Sign-in links end in `/sign-in#token=…` or `/sign-in#social=…`, after the
 * server's address or this scheme. A fragment never reaches a server's log.
 */
export const APP_SCHEME = 'insectencyclopedia';
export const SIGN_IN_PATH = 'sign-in';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());
export const codeSchema = z.string().regex(/^\d{6}$/);
const secretSchema = z.string().min(1).max(4096);

export const signInOptionsSchema = z.object({
  emailDelivery: z.enum(['email', 'terminal']),
  providers: z.array(z.object({id: z.string(), name: z.string()})),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const emailLinkRequestSchema = z.object({
  email: emailSchema,
  language: requestedLanguageSchema.prefault('en'),
});
export type EmailLinkRequest = z.infer<typeof emailLinkRequestSchema>;

export const emailLinkReplySchema = signInOptionsSchema.pick({
  emailDelivery: true,
});
export type EmailLinkReply = z.infer<typeof emailLinkReplySchema>;

export const verifyRequestSchema = z.union([
  z.object({email: emailSchema, code: codeSchema}),
  z.object({token: secretSchema}),
]);
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const socialStartRequestSchema = z.object({
  provider: z.string().min(1).max(100),
  client: z.enum(['phone', 'browser']),
});
export type SocialStartRequest = z.infer<typeof socialStartRequestSchema>;

export const socialStartReplySchema = z.object({
  authorizationUrl: z.url(),
  attempt: secretSchema.describe(
    'Stays on the device, which ties the answer to the device that asked',
  ),
});
export type SocialStartReply = z.infer<typeof socialStartReplySchema>;

export const socialRequestSchema = z.object({
  attempt: secretSchema,
  token: secretSchema.describe('The `social` value of the sign-in link'),
});
export type SocialRequest = z.infer<typeof socialRequestSchema>;

export const refreshRequestSchema = z.object({refreshToken: secretSchema});

export const tokensSchema = z.object({
  accessToken: secretSchema,
  refreshToken: secretSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({
  deletionToken: secretSchema.describe(
    'Never expires, and is good only for DELETE /account on this account',
  ),
  user: z.object({
    id: z.string().regex(/^[\w-]+$/),
    email: z.string(),
    createdAt: z.iso.datetime(),
  }),
});
export type Session = z.infer<typeof sessionSchema>;

/**
 * On the empty reply to `DELETE /account`: `true`, or `false` when the account
 * was gone already.
 */
export const ACCOUNT_DELETED_HEADER = 'account-deleted';
