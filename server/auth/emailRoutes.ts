import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  emailLinkReplySchema,
  emailLinkRequestSchema,
  sessionSchema,
  SIGN_IN_PATH,
  verifyRequestSchema,
} from '../../contract';
import {userWithEmail} from './users';
import {ERROR_RESPONSES} from '../http/errorReplies';
import type {AuthServices} from './AuthServices';
import {clientOf} from './Limits';

export const emailRoutes: FastifyPluginAsyncZod<AuthServices> = async (
  app,
  {db, delivery, emailSignIn, publicUrl, sessions},
) => {
  app.post(
    '/auth/email-link',
    {
      schema: {
        summary: 'Send a sign-in code and link',
        body: emailLinkRequestSchema,
        response: {200: emailLinkReplySchema, ...ERROR_RESPONSES},
      },
    },
    async ({body, ip}) => {
      const {code, token} = await emailSignIn.open(body.email, clientOf(ip));
      const link = `${publicUrl()}/${SIGN_IN_PATH}#token=${token}`;
      await delivery.send({...body, code, link});
      return {emailDelivery: delivery.kind};
    },
  );

  app.post(
    '/auth/email-link/verify',
    {
      schema: {
        summary: 'Sign in with the code, or with the token of the link',
        body: verifyRequestSchema,
        response: {200: sessionSchema, ...ERROR_RESPONSES},
      },
    },
    async ({body, ip}) => {
      const email =
        'token' in body
          ? await emailSignIn.redeemLink(body.token)
          : await emailSignIn
              .redeemCode(body.email, body.code, clientOf(ip))
              .then(() => body.email);
      return sessions.start(await userWithEmail(db, email));
    },
  );
};
