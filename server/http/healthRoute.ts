import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {healthSchema} from '../../contract';
import type {Services} from '../services';
import {ERROR_RESPONSES} from './errorReplies';
import {HttpError} from './HttpError';

export const healthRoute: FastifyPluginAsyncZod<Services> = async (
  app,
  {catalogue, identifier, room},
) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Answers 200 once the server can identify photos',
        response: {200: healthSchema, ...ERROR_RESPONSES},
      },
    },
    async () => {
      const status = identifier()?.status;
      if (!status) {
        throw new HttpError(503, 'starting', 'The model is still loading.', {
          retryAfterSeconds: 1,
        });
      }
      return {
        ...status,
        catalogueVersion: catalogue.version,
        storageIsFull: await room.isFull(),
      };
    },
  );
};
