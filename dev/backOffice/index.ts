/** The back-office stand-in at `/back-office/`. Its key stays here; the page calls the API through this relay. */
import type { FastifyInstance, FastifyReply } from 'fastify';
import { stations } from '../../apps/server/src/models/stations';
import { createHttpClient, type JsonResponse } from '../httpClient';
import type { Stack } from '../stack';
import { bundlePage, renderDocument } from './document';

const BASE_PATH = '/back-office';

function relayResponse(reply: FastifyReply, { status, body }: JsonResponse<unknown>): FastifyReply {
  return reply.code(status).send(body);
}

function registerRelay(site: FastifyInstance, { apiUrl, backOfficeKey }: Stack): void {
  const client = createHttpClient(`${apiUrl}/backoffice/prearrivals`, backOfficeKey);
  const relayPath = `${BASE_PATH}/api/prearrivals`;

  site.get<{ Querystring: { cursor?: string } }>(relayPath, async ({ query }, reply) =>
    relayResponse(reply, await client.get(`?cursor=${encodeURIComponent(query.cursor ?? '')}`)),
  );
  site.get<{ Params: { id: string } }>(`${relayPath}/:id`, async ({ params }, reply) =>
    relayResponse(reply, await client.get(`/${encodeURIComponent(params.id)}`)),
  );
  for (const action of ['status', 'flight-events']) {
    site.post<{ Params: { id: string } }>(`${relayPath}/:id/${action}`, async ({ params, body }, reply) =>
      relayResponse(reply, await client.post(`/${encodeURIComponent(params.id)}/${action}`, body)),
    );
  }
}

export function registerBackOfficePage(site: FastifyInstance, stack: Stack): void {
  let bundle: ReturnType<typeof bundlePage> | undefined;

  site.get(BASE_PATH, (_request, reply) => reply.redirect(`${BASE_PATH}/`));
  site.get(`${BASE_PATH}/`, (_request, reply) => reply.type('text/html').send(renderDocument()));
  site.get<{ Params: { name: string } }>(`${BASE_PATH}/assets/:name`, async ({ params }, reply) => {
    bundle ??= bundlePage();
    const asset = (await bundle).get(params.name);
    return asset ? reply.type(asset.contentType).send(asset.content) : reply.code(404).send();
  });

  registerRelay(site, stack);
  site.get(`${BASE_PATH}/api/stations`, async () => await stack.database.select().from(stations));
  site.get(`${BASE_PATH}/api/mail`, () => stack.mail.messages);
  site.get<{ Params: { index: string } }>(`${BASE_PATH}/mail/:index`, ({ params }, reply) => {
    const mail = stack.mail.messages[Number(params.index)];
    if (!mail) return reply.code(404).send();
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', 'sandbox')
      .send(mail.html);
  });
}
