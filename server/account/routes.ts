import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {ACCOUNT_DELETED_HEADER} from '../../contract';
import {bearerOf} from '../auth/bearer';
import type {Sessions} from '../auth/Sessions';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {BEARER, noContentSchema} from '../http/openApi';
import type {AccountDeletion} from './AccountDeletion';

export interface AccountServices {
  accountDeletion: AccountDeletion;
  sessions: Sessions;
}

export const accountRoutes: FastifyPluginAsyncZod<AccountServices> = async (
  app,
  {accountDeletion, sessions},
) => {
  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete all backups and photos, then the account',
        description:
          'Takes an access token or the deletion token. Only the deletion ' +
          `token can repeat it. The header ${ACCOUNT_DELETED_HEADER} is ` +
          'false when the account was gone already.',
        security: BEARER,
        response: {204: noContentSchema, ...ERROR_RESPONSES},
      },
    },
    async (request, reply) => {
      const token = bearerOf(request);
      const deleted = await accountDeletion.delete(
        (await sessions.userOfDeletionToken(token)) ??
          (await sessions.callerOf(token)).userId,
      );
      reply.header(ACCOUNT_DELETED_HEADER, String(deleted));
      return reply.code(204).send();
    },
  );
};
