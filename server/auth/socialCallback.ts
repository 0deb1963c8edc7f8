import formBody from '@fastify/formbody';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {APP_SCHEME, SIGN_IN_PATH} from '../../contract';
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

const toSignInLink = noContentSchema.describe('To the sign-in link');

/**
 * A plugin of its own, so that no other route takes a form, which any web page
 * may post. Here that is harmless: an answer counts only with its `attempt`.
 */
export const socialCallback: FastifyPluginAsyncZod<
  Pick<AuthServices, 'publicUrl'>
> = async (app, {publicUrl}) => {
  await app.register(formBody);

  function linkWith(answer: z.infer<typeof providerAnswerSchema>): string {
    const base =
      clientOfState(answer.state) === 'phone' ? `${APP_SCHEME}:/` : publicUrl();
    const token = Buffer.from(String(new URLSearchParams(answer)));
    return `${base}/${SIGN_IN_PATH}#social=${token.toString('base64url')}`;
  }

  app.get(
    CALLBACK_PATH,
    {
      schema: {
        summary: "Forward the provider's answer to the app that began",
        querystring: providerAnswerSchema,
        response: {302: toSignInLink, ...ERROR_RESPONSES},
      },
    },
    async ({query}, reply) => reply.redirect(linkWith(query)),
  );

  app.post(
    CALLBACK_PATH,
    {
      schema: {
        summary: 'The same, for a provider that answers by form_post',
        consumes: ['application/x-www-form-urlencoded'],
        body: providerAnswerSchema,
        response: {303: toSignInLink, ...ERROR_RESPONSES},
      },
    },
    async ({body}, reply) => reply.redirect(linkWith(body), 303),
  );
};
