import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  sessionSchema,
  socialRequestSchema,
  socialStartReplySchema,
  socialStartRequestSchema,
} from '../../contract';
import {userWithIdentity} from './users';
import {ERROR_RESPONSES} from '../http/errorReplies';
import type {AuthServices} from './AuthServices';
import {socialCallback} from './socialCallback';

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

  app.register(socialCallback, {publicUrl});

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
