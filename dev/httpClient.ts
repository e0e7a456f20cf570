/** A minimal JSON client for the API, for the stand-ins, tests and benchmarks. */

export interface JsonResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

export function createHttpClient(baseUrl: string, token?: string) {
  function createMethod(method: string) {
    return async <Body = unknown>(path: string, body?: unknown): Promise<JsonResponse<Body>> => {
      const response = await fetch(baseUrl + path, {
        method,
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      return { status: response.status, headers: response.headers, body: JSON.parse(text || 'null') as Body };
    };
  }
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

/** Returns the body of a 2xx response and throws on any other. */
export async function requireSuccess<Body>(request: Promise<JsonResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`API request failed with status ${status}: ${JSON.stringify(body)}`);
  return body;
}
