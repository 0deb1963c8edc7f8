import multipart from '@fastify/multipart';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  identifyReplySchema,
  identifyRequestSchema,
  PHOTO_FIELD,
  photoParamsSchema,
  uploadReplySchema,
} from '../../contract';
import {requireSignIn} from '../auth/bearer';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {HttpError} from '../http/HttpError';
import {BEARER, binarySchema, noContentSchema} from '../http/openApi';
import {BusyError} from '../identification/Identifier';
import type {Services} from '../services';
import {UPLOAD_LIMITS, UploadGate} from './upload';

const RETRY_WHILE_STARTING_SECONDS = 5;

export const photoRoutes: FastifyPluginAsyncZod<Services> = async (
  app,
  {identifier, photos, sessions},
) => {
  requireSignIn(app, sessions);
  await app.register(multipart, {
    limits: UPLOAD_LIMITS,
    throwFileSizeLimit: false,
  });
  const uploads = new UploadGate();

  /** Another user's photo is as absent as one that never was. */
  async function ownPhoto(userId: string, key: string): Promise<Buffer> {
    const jpeg = await photos.read(userId, key);
    if (!jpeg) {
      throw new HttpError(404, 'unknown_photo', 'There is no such photo.');
    }
    return jpeg;
  }

  app.post(
    '/photos',
    {
      schema: {
        summary: 'Store a photo, without its metadata',
        security: BEARER,
        consumes: ['multipart/form-data'],
        body: z.object({[PHOTO_FIELD]: binarySchema}),
        response: {200: uploadReplySchema, ...ERROR_RESPONSES},
      },
      // The form is a stream, which the gate checks as it reads.
      validatorCompiler: () => () => true,
    },
    request =>
      uploads.receive(request, async photo => ({
        photoKey: await photos.add(request.userId, photo),
      })),
  );

  app.get(
    '/photos/:key',
    {
      schema: {
        summary: 'Read one of your photos',
        security: BEARER,
        params: photoParamsSchema,
        response: {
          200: {
            description: 'The photo',
            content: {'image/jpeg': {schema: binarySchema}},
          },
          ...ERROR_RESPONSES,
        },
      },
    },
    async ({userId, params}, reply) => {
      const jpeg = await ownPhoto(userId, params.key);
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.delete(
    '/photos/:key',
    {
      schema: {
        summary: 'Delete one of your photos, if it is still there',
        security: BEARER,
        params: photoParamsSchema,
        response: {204: noContentSchema, ...ERROR_RESPONSES},
      },
    },
    async ({userId, params}, reply) => {
      await photos.remove(userId, params.key);
      return reply.code(204).send();
    },
  );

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
    async ({userId, body: {photoKey, language, lat, lng}}) => {
      const ready = identifier();
      if (!ready) {
        throw new BusyError(RETRY_WHILE_STARTING_SECONDS);
      }
      const hasPlace = typeof lat === 'number' && typeof lng === 'number';
      return ready.identify(await ownPhoto(userId, photoKey), {
        language,
        place: hasPlace ? {lat, lng} : undefined,
      });
    },
  );
};
