import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {identifyReplySchema, identifyRequestSchema} from '../../contract';
import {requireSignIn} from '../auth/bearer';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {BEARER} from '../http/openApi';
import {whenGone} from '../http/whenGone';
import {ownPhoto} from '../photos/ownPhoto';
import type {Services} from '../services';
import {FairQueue} from './FairQueue';
import {BusyError} from './Identifier';

const RETRY_WHILE_STARTING_SECONDS = 5;

export const identifyRoutes: FastifyPluginAsyncZod<Services> = async (
  app,
  {identifier, photos, sessions},
) => {
  requireSignIn(app, sessions);
  const queue = new FairQueue();

  app.post(
    '/identify',
    {
      schema: {
        summary: 'Name the insect in one of your photos',
        security: BEARER,
        body: identifyRequestSchema,
        response: {200: identifyReplySchema, ...ERROR_RESPONSES},
      },
    },
    async ({caller, body}, reply) => {
      const {photoKey, language, lat, lng, region, focus} = body;
      const ready = identifier();
      if (!ready) {
        throw new BusyError(RETRY_WHILE_STARTING_SECONDS);
      }
      const hasPlace = typeof lat === 'number' && typeof lng === 'number';
      return queue.run(caller, whenGone(reply), async () =>
        ready.identify(await ownPhoto(photos, caller.userId, photoKey), {
          language,
          place: hasPlace ? {lat, lng} : undefined,
          region: region ?? undefined,
          focus: focus ?? undefined,
        }),
      );
    },
  );
};
