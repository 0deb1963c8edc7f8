import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  APP_SCHEME,
  sessionSchema,
  SIGN_IN_PATH,
  socialRequestSchema,
  socialStartReplySchema,
  socialStartRequestSchema,
} from '../../contract';
import {userWithIdentity} from './users';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {noContentSchema} from '../http/openApi';
import type {AuthServices} from './AuthServices';
import {CALLBACK_PATH, clientOfState} from './SocialSignIn';

const providerAnswerSchema = z.object({
  state: z.string().max(100),
  code: z.string().max(2500).optional(),
  iss: z.string().max(200).optional(),
  error: z.string().max(100).optional(),
});

export const socialRoutes: FastifyPluginAsyncZod<AuthServices> = async (
  app,
  {db, publicUrl, sessions, socialSignIn},
) => {
  app.post(
    '/auth/social/start',
    {
      schema: {
        summary: 'Begin a sign-in with an OpenID provider',
        body: socialStartRequestSchema,
        response: {200: socialStartReplySchema, ...ERROR_RESPONSES},
      },
    },
    ({body}) => socialSignIn.start(body),
  );

  app.get(
    CALLBACK_PATH,
    {
      schema: {
        summary: "Forward the provider's answer to the app that began",
        querystring: providerAnswerSchema,
        response: {
          302: noContentSchema.describe('To the sign-in link'),
          ...ERROR_RESPONSES,
        },
      },
    },
    async ({query}, reply) => {
      const base =
        clientOfState(query.state) === 'phone'
          ? `${APP_SCHEME}:/`
          : publicUrl();
      const answer = Buffer.from(String(new URLSearchParams(query)));
      return reply.redirect(
        `${base}/${SIGN_IN_PATH}#social=${answer.toString('base64url')}`,
      );
    },
  );

  app.post(
    '/auth/social',
    {
      schema: {
        summary: "Sign in with the provider's answer",
        body: socialRequestSchema,
        response: {200: sessionSchema, ...ERROR_RESPONSES},
      },
    },
    async ({body}) =>
      sessions.start(
        await userWithIdentity(db, await socialSignIn.finish(body)),
      ),
  );
};
