import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  profileSchema,
  speciesParamsSchema,
  speciesQuerySchema,
  translateReplySchema,
  translateRequestSchema,
} from '../../contract';
import {createTranslator, profileOf} from '../catalogue';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {HttpError} from '../http/HttpError';
import type {Services} from '../services';

export const speciesRoutes: FastifyPluginAsyncZod<Services> = async (
  app,
  {catalogue},
) => {
  const translate = createTranslator(catalogue);

  app.get(
    '/species/:scientificName',
    {
      schema: {
        summary:
          'The profile of a species or a group, by its name or a synonym',
        params: speciesParamsSchema,
        querystring: speciesQuerySchema,
        response: {200: profileSchema, ...ERROR_RESPONSES},
      },
    },
    async ({params, query}) => {
      const taxon = catalogue.findTaxon(params.scientificName);
      if (!taxon) {
        throw new HttpError(
          404,
          'unknown_species',
          'No such species is known.',
        );
      }
      return profileOf(taxon, query.language);
    },
  );

  app.post(
    '/translate',
    {
      schema: {
        summary:
          "A text of the catalogue in another of the catalogue's languages",
        body: translateRequestSchema,
        response: {200: translateReplySchema, ...ERROR_RESPONSES},
      },
    },
    async ({body}) => {
      const translation = await translate(body);
      if (!translation) {
        throw new HttpError(
          422,
          'unknown_text',
          'Only the texts of species profiles can be translated.',
        );
      }
      return translation;
    },
  );
};
