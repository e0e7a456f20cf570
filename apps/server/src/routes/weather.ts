/** The route for a station's weather. */
import { weatherReportSchema } from '@planeside/domain/weather';
import type { ServerContext } from '../services/context';
import { createWeatherReader } from '../services/weather/report';
import { stationParamsSchema, type Router } from './router';

export function registerWeatherRoute(router: Router, context: ServerContext): void {
  const readWeather = createWeatherReader(context);

  router.get(
    '/stations/:id/weather',
    {
      schema: {
        tags: ['Stations'],
        summary: "Read a station's METAR, TAF, NOTAMs and hourly forecast",
        params: stationParamsSchema,
        response: { 200: weatherReportSchema },
      },
    },
    async (request) => readWeather((await context.catalog.getEntry(request.params.id)).station),
  );
}
