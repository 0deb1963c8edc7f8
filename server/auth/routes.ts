import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  refreshRequestSchema,
  signInOptionsSchema,
  tokensSchema,
} from '../../contract';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {noContentSchema} from '../http/openApi';
import type {AuthServices} from './AuthServices';
import {emailRoutes} from './emailRoutes';
import {socialRoutes} from './socialRoutes';

export const authRoutes: FastifyPluginAsyncZod<AuthServices> = async (
  app,
  services,
) => {
  const {delivery, sessions, socialSignIn} = services;
  app.register(emailRoutes, services);
  app.register(socialRoutes, services);

  app.get(
    '/auth/options',
    {
      schema: {
        summary: 'The ways to sign in on this server',
        response: {200: signInOptionsSchema, ...ERROR_RESPONSES},
      },
    },
    async () => ({
      emailDelivery: delivery.kind,
      providers: socialSignIn.buttons,
    }),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequestSchema,
        response: {200: tokensSchema, ...ERROR_RESPONSES},
      },
    },
    ({body}) => sessions.refresh(body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        summary: "End this device's session",
        body: refreshRequestSchema,
        response: {204: noContentSchema, ...ERROR_RESPONSES},
      },
    },
    async ({body}, reply) => {
      await sessions.end(body.refreshToken);
      return reply.code(204).send();
    },
  );
};
