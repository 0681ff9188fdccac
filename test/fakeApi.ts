export interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

export function createErrorResponse(status: number, code: string, details = {}) {
  return Response.json({ code, message: code, details }, { status });
}

export function failNetwork(): never {
  throw new TypeError('Network request failed');
}

/**
 * Answers `fetch` by "METHOD /path", and returns the requests as they are made. A stub is JSON, a
 * Response, or a function of the request that returns either.
 */
export function installFakeApi(routeStubs: Record<string, unknown>) {
  const requests: RecordedRequest[] = [];
  globalThis.fetch = async (input) => {
    const request = typeof input === 'string' ? new Request(input) : input;
    const { pathname, searchParams } = new URL(request.url);
    const text = await request.text();
    const recordedRequest = {
      route: `${request.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: Object.fromEntries(request.headers),
      body: text ? JSON.parse(text) : undefined,
    };
    if (pathname !== '/health') requests.push(recordedRequest);
    const routeStub =
      { 'GET /health': {}, ...routeStubs }[recordedRequest.route] ?? createErrorResponse(404, 'not_found');
    const result =
      typeof routeStub === 'function' ? await routeStub(recordedRequest, request.signal) : routeStub;
    return result instanceof Response ? result.clone() : Response.json(result);
  };
  return requests;
}
