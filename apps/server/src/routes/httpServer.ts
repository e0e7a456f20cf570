/** Assembles the HTTP server: parsing, headers, errors, and each group of routes behind its guard. */
import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@planeside/domain/api';
import { ApiError, collectFieldErrors, createValidationError } from '@planeside/domain/errors';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import type { ServerContext } from '../services/context';
import { registerAccountRoutes, registerSignInRoutes } from './accounts';
import { registerApiDocs } from './apiDocs';
import { registerBackOfficeRoutes } from './backOffice';
import { registerDiagramRoutes } from './diagrams';
import { BODY_LIMIT_BYTES, handleError } from './errorHandler';
import { registerGracefulClose } from './gracefulClose';
import { requireBackOfficeKey, requireSession } from './guards';
import { registerGuideRoute } from './guide';
import { registerHealthRoute } from './health';
import { registerInboxRoutes } from './inbox';
import { registerLiveUpdates } from './liveUpdates';
import { limitWrites } from './rateLimits';
import type { Router } from './router';
import { computeSecurityHeaders } from './securityHeaders';
import { registerFavoriteRoutes, registerStationRoutes } from './stations';
import { registerTripRoutes } from './trips';
import { registerWeatherRoute } from './weather';

const REQUEST_TIMEOUT_MS = 60_000;

function configureJson(router: Router): void {
  // Clients commonly send the JSON content type on a POST or DELETE that has no body.
  const parseJson = router.getDefaultJsonParser('error', 'error');
  router.removeAllContentTypeParsers();
  router.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });

  router.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };
    if (httpPart === 'params')
      return { error: new ApiError('not_found', 'There is nothing at this address.') };
    return { error: createValidationError(collectFieldErrors(result.error)) };
  });
  // Response schemas type the handlers and describe the API; they are not run on each response.
  router.setSerializerCompiler(() => (payload) => JSON.stringify(payload));
}

export async function buildHttpServer(context: ServerContext): Promise<Router> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const router: Router = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: context.settings.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request on an open connection is still served while stopping; the database closes afterwards.
    return503OnClosing: false,
  });

  registerGracefulClose(router);
  configureJson(router);
  router.setErrorHandler(handleError);
  router.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
  const securityHeaders = await computeSecurityHeaders();
  router.addHook('onRequest', (request, reply, done) => {
    reply.headers(securityHeaders).headers({
      'x-request-id': request.id,
      'cache-control': 'no-store',
      [SERVER_TIME_HEADER]: context.getNow().getTime(),
    });
    done();
  });
  router.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { req: request, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });

  // Any origin is safe here: authentication is by bearer token, never by cookie.
  await router.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after', SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await registerApiDocs(router);

  registerLiveUpdates(router, context);
  registerHealthRoute(router, context);
  registerSignInRoutes(router, context);

  await router.register((userRouter: Router, _options, done) => {
    requireSession(userRouter, context);
    limitWrites(userRouter, context);
    registerAccountRoutes(userRouter, context);
    registerStationRoutes(userRouter, context);
    registerDiagramRoutes(userRouter, context);
    registerWeatherRoute(userRouter, context);
    registerGuideRoute(userRouter, context);
    registerFavoriteRoutes(userRouter, context);
    registerTripRoutes(userRouter, context);
    registerInboxRoutes(userRouter, context);
    done();
  });

  await router.register((backOfficeRouter: Router, _options, done) => {
    requireBackOfficeKey(backOfficeRouter, context);
    registerBackOfficeRoutes(backOfficeRouter, context);
    done();
  });

  return router;
}
