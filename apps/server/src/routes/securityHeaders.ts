/** Helmet's security headers. They are the same for every response, so they are computed once. */
import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import { promisify } from 'node:util';
import helmet from 'helmet';

export async function computeSecurityHeaders(): Promise<OutgoingHttpHeaders> {
  // TLS ends at the operator's proxy, so the docs page must not upgrade its own requests.
  const setHeaders = helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  await promisify(setHeaders)(request, response);
  return response.getHeaders();
}
