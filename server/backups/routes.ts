import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  backupDeletionQuerySchema,
  backupListSchema,
  backupPageQuerySchema,
  backupPageSchema,
  backupParamsSchema,
  backupStepReplySchema,
  backupStepSchema,
  MAX_STEP_BYTES,
} from '../../contract';
import {requireSignIn} from '../auth/bearer';
import type {Sessions} from '../auth/Sessions';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {BEARER, noContentSchema} from '../http/openApi';
import type {Backups} from './Backups';

export interface BackupServices {
  backups: Backups;
  sessions: Sessions;
}

export const backupRoutes: FastifyPluginAsyncZod<BackupServices> = async (
  app,
  {backups, sessions},
) => {
  requireSignIn(app, sessions);

  app.get(
    '/backups',
    {
      schema: {
        summary: "List the account's backups",
        security: BEARER,
        response: {200: backupListSchema, ...ERROR_RESPONSES},
      },
    },
    async ({caller}) => ({backups: await backups.list(caller.userId)}),
  );

  app.post(
    '/backups/:id/steps',
    {
      bodyLimit: MAX_STEP_BYTES,
      schema: {
        summary: "Begin or continue this device's backup",
        security: BEARER,
        params: backupParamsSchema,
        body: backupStepSchema,
        response: {200: backupStepReplySchema, ...ERROR_RESPONSES},
      },
    },
    ({caller: {userId}, params: {id}, body}) =>
      backups.write({userId, id}, body),
  );

  app.get(
    '/backups/:id/records',
    {
      schema: {
        summary: 'Read a page of a backup',
        security: BEARER,
        params: backupParamsSchema,
        querystring: backupPageQuerySchema,
        response: {200: backupPageSchema, ...ERROR_RESPONSES},
      },
    },
    ({caller: {userId}, params: {id}, query}) =>
      backups.read({userId, id}, query),
  );

  app.delete(
    '/backups/:id',
    {
      schema: {
        summary: 'Delete a backup, unless it has changed since it was listed',
        security: BEARER,
        params: backupParamsSchema,
        querystring: backupDeletionQuerySchema,
        response: {204: noContentSchema, ...ERROR_RESPONSES},
      },
    },
    async ({caller: {userId}, params: {id}, query}, reply) => {
      await backups.delete({userId, id}, query);
      return reply.code(204).send();
    },
  );
};
