import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {version} from '../../package.json';

export const BEARER = [{bearer: []}];

export const noContentSchema = z.undefined().describe('Done');
export const binarySchema = z
  .unknown()
  .meta({type: 'string', format: 'binary'});

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Insect Encyclopedia', version},
      components: {
        securitySchemes: {
          bearer: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
}
