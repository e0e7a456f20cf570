/** The OpenAPI description, generated from the route schemas, and its page at `/docs`. */
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorBodySchema } from '@planeside/domain/errorBody';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../package.json';
import type { Router } from './router';

export async function registerApiDocs(router: Router): Promise<void> {
  await router.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Planeside API', version: manifest.version },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: 'The token from sign-up or sign-in.' },
          backOfficeKey: { type: 'http', scheme: 'bearer', description: 'A key from `admin key create`.' },
        },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema.response as object), default: errorBodySchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  await router.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Planeside API' } });
}
