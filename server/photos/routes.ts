import multipart from '@fastify/multipart';
import {
  type FastifyPluginAsyncZod,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  PHOTO_FIELD,
  photoParamsSchema,
  uploadQuerySchema,
  uploadReplySchema,
} from '../../contract';
import {requireSignIn} from '../auth/bearer';
import type {Sessions} from '../auth/Sessions';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {BEARER, binarySchema, noContentSchema} from '../http/openApi';
import type {StorageRoom} from '../http/StorageRoom';
import {whenGone} from '../http/whenGone';
import {ownPhoto} from './ownPhoto';
import type {PhotoLibrary} from './PhotoLibrary';
import {UPLOAD_LIMITS, UploadGate} from './upload';

export interface PhotoServices {
  photos: PhotoLibrary;
  room: StorageRoom;
  sessions: Sessions;
}

export const photoRoutes: FastifyPluginAsyncZod<PhotoServices> = async (
  app,
  {photos, room, sessions},
) => {
  requireSignIn(app, sessions);
  await app.register(multipart, {
    limits: UPLOAD_LIMITS,
    throwFileSizeLimit: false,
  });
  const uploads = new UploadGate();

  app.post(
    '/photos',
    {
      config: {isUpload: true},
      schema: {
        summary: 'Store a photo, without its metadata',
        security: BEARER,
        consumes: ['multipart/form-data'],
        querystring: uploadQuerySchema,
        body: z.object({[PHOTO_FIELD]: binarySchema}),
        response: {200: uploadReplySchema, ...ERROR_RESPONSES},
      },
      // The form is a stream, which the gate checks as it reads.
      validatorCompiler: route =>
        route.httpPart === 'body'
          ? () => true
          : validatorCompiler({...route, schema: uploadQuerySchema}),
    },
    async (request, reply) => {
      const options = {key: request.query.key, signal: whenGone(reply)};
      await room.refuseIfFull();
      return uploads.receive(request, reply, async photo => ({
        photoKey: await photos.add(request.caller.userId, photo, options),
      }));
    },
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
    async ({caller: {userId}, params}, reply) => {
      const jpeg = await ownPhoto(photos, userId, params.key);
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.delete(
    '/photos/:key',
    {
      schema: {
        summary: 'Delete one of your photos, once no backup names it',
        security: BEARER,
        params: photoParamsSchema,
        response: {204: noContentSchema, ...ERROR_RESPONSES},
      },
    },
    async ({caller: {userId}, params}, reply) => {
      await photos.remove(userId, params.key);
      return reply.code(204).send();
    },
  );
};
