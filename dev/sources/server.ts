/** One local server that stands in for the external sources, so that the real adapters always run. */
import Fastify from 'fastify';
import { registerGuideStandIn } from './guideStandIn';
import { registerWeatherStandIn } from './weatherStandIn';

/** `environment` holds the server settings that point at the stand-ins. */
export async function startSourceStandIns() {
  const server = Fastify({ forceCloseConnections: true });
  const weather = await registerWeatherStandIn(server);
  const guide = registerGuideStandIn(server);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const environment = { ...weather.getEnvironment(origin), ...guide.getEnvironment(origin) };
  return { environment, weather, guide, stop: () => server.close() };
}
