import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  profileSchema,
  searchQuerySchema,
  searchReplySchema,
  speciesParamsSchema,
  speciesQuerySchema,
  translateReplySchema,
  translateRequestSchema,
} from '../../contract';
import {createTranslator, profileOf, Search} from '../catalogue';
import {ERROR_RESPONSES} from '../http/errorReplies';
import {HttpError} from '../http/HttpError';
import type {Services} from '../services';

/** After the start, which it must not slow, but before anyone has typed. */
const PREPARE_SEARCH_AFTER_MS = 5_000;

export const speciesRoutes: FastifyPluginAsyncZod<Services> = async (
  app,
  {catalogue},
) => {
  const translate = createTranslator(catalogue);
  const search = new Search(catalogue);

  const preparing = setTimeout(
    () => search.prepare().catch(error => app.log.error(error)),
    PREPARE_SEARCH_AFTER_MS,
  ).unref();
  app.addHook('onClose', async () => clearTimeout(preparing));

  app.get(
    '/species',
    {
      schema: {
        summary: 'Species and groups by any name, or the members of a group',
        querystring: searchQuerySchema,
        response: {200: searchReplySchema, ...ERROR_RESPONSES},
      },
    },
    async ({query}) => {
      const reply = await search.find(query);
      if (!reply) {
        throw new HttpError(404, 'unknown_species', 'No such group is known.');
      }
      return reply;
    },
  );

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
