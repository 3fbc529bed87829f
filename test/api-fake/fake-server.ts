import type { SendRequest } from '@/services/api/client';
import type { paths } from '@/services/api/generated/schema';
import type { RequestBody, ResponseBody } from '@/services/api/types';
import type { Connectivity } from '@/services/device/connectivity';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type PathParams<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : unknown;

interface FakeRequest<Params, Body> {
  params: Params;
  query: Record<string, string | undefined>;
  body: Body;
}

type FakeHandler<Method extends HttpMethod, Path extends keyof paths> = (
  request: FakeRequest<PathParams<Path>, RequestBody<Path, Method>>,
) => ResponseBody<Path, Method> | Promise<ResponseBody<Path, Method>>;

interface FakeRoute {
  method: string;
  pattern: RegExp;
  handle: (request: FakeRequest<never, never>) => unknown;
}

export interface FakeServer {
  fetch: SendRequest;
  connectivity: Connectivity;
  /** Every request that arrived, oldest first. */
  requests: { method: string; path: string; body: unknown }[];
  /** Returns the bodies of the requests to `path`, oldest first. */
  listBodies(path: string): unknown[];
  /** Adds a route. A later route for the same method and path replaces an earlier one. */
  on<Method extends HttpMethod, Path extends PathWith<Method>>(
    method: Method,
    path: Path,
    handler: FakeHandler<Method, Path>,
  ): void;
  /** Makes a route answer with `error`. */
  fail<Method extends HttpMethod>(
    method: Method,
    path: PathWith<Method>,
    error: FakeApiError,
  ): void;
  /** Switches the phone's connection: requests fail while it is off, and subscribers are told. */
  setOnline(isOnline: boolean): void;
}

/** Thrown by a handler to answer with an error status. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(`Fake error ${code}`);
  }
}

async function runRoute(route: FakeRoute | undefined, url: URL, body: unknown): Promise<Response> {
  try {
    if (!route) throw new FakeApiError(404, 'route_not_found');
    const params = route.pattern.exec(url.pathname)?.groups ?? {};
    const query = Object.fromEntries(url.searchParams);
    const result = await route.handle({ params: params as never, query, body: body as never });
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  } catch (error) {
    if (!(error instanceof FakeApiError)) throw error;
    const { status, code, message, headers } = error;
    return new Response(JSON.stringify({ code, message }), { status, headers });
  }
}

export function createFakeServer(): FakeServer {
  const routes: FakeRoute[] = [];
  const requests: FakeServer['requests'] = [];
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function addRoute(method: HttpMethod, path: string, handle: FakeRoute['handle']): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    routes.unshift({ method, pattern, handle });
  }

  return {
    requests,
    listBodies: (path) =>
      requests.filter((request) => request.path === path).map(({ body }) => body),
    on: addRoute,
    fail: (method, path, error) => addRoute(method, path, () => Promise.reject(error)),
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      connectivityListeners.forEach((listener) => listener(isOnline));
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    async fetch(address, init) {
      if (!isOnline) throw new TypeError('Network request failed');
      const url = new URL(address);
      const method = (init.method ?? 'get').toLowerCase();
      const body: unknown = typeof init.body === 'string' ? JSON.parse(init.body) : undefined;
      requests.push({ method, path: url.pathname, body });
      const route = routes.find(
        (candidate) => candidate.method === method && candidate.pattern.test(url.pathname),
      );
      return runRoute(route, url, body);
    },
  };
}
