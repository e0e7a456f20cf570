/** The route for a station's local area guide. */
import { guideSchema } from '@planeside/domain/guide';
import type { ServerContext } from '../services/context';
import { createGuideReader, purgeDisallowedGuides } from '../services/guide';
import { stationParamsSchema, type Router } from './router';

export function registerGuideRoute(router: Router, context: ServerContext): void {
  const readGuide = createGuideReader(context);
  router.addHook('onReady', () => purgeDisallowedGuides(context));

  router.get(
    '/stations/:id/guide',
    {
      schema: {
        tags: ['Stations'],
        summary: 'List reviewed places near a station',
        params: stationParamsSchema,
        response: { 200: guideSchema },
      },
    },
    async (request) => readGuide((await context.catalog.getEntry(request.params.id)).station),
  );
}
