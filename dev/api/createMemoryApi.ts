import { createLiveUpdates } from "./core/liveUpdates";
import { matchRoute } from "./core/matchRoute";
import { HttpError } from "./core/responses";
import type { RouteKey } from "./core/routeTypes";
import { readUserId } from "./core/tokens";
import { createRecords } from "./records";
import { routes } from "./routes";

export const MEMORY_API_URL = "http://api.invalid";

type ReceivedRequest = {
  route: RouteKey;
  path: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  form: unknown;
};

export type MemoryApi = ReturnType<typeof createMemoryApi>;

// Routes without parameters sort first, so that `/offers/saved` wins over `/offers/{id}`.
const routeKeys = (Object.keys(routes) as RouteKey[]).sort(
  (first, second) => first.split("{").length - second.split("{").length,
);

async function parseRequest(request: Request): Promise<ReceivedRequest> {
  const contentType = request.headers.get("Content-Type") ?? "";
  for (const route of routeKeys) {
    const path = matchRoute(route, request);
    if (path) {
      const text = contentType.includes("json") ? await request.text() : "";
      return {
        route,
        path,
        query: Object.fromEntries(new URL(request.url).searchParams),
        body: text ? JSON.parse(text) : undefined,
        form: contentType.includes("multipart") ? await request.formData() : new FormData(),
      };
    }
  }
  throw new HttpError(404, "not_found", `No route matches ${request.method} ${request.url}`);
}

/** Stores and returns records on the server's routes. It repeats none of the server's rules. */
export function createMemoryApi() {
  const records = createRecords();
  const receivedRequests: ReceivedRequest[] = [];
  const { createSocket, emitEvent } = createLiveUpdates();

  async function handleRequest(request: Request): Promise<Response> {
    const receivedRequest = await parseRequest(request);
    receivedRequests.push(receivedRequest);

    const userId = readUserId(request);
    const user = records.users.find(({ id }) => id === userId);
    function requireUser() {
      if (userId !== undefined && !user) {
        throw new HttpError(401, "account_deleted", "Your account has been deleted.");
      }
      if (!user) {
        throw new HttpError(401, "unauthorized", "Sign in to continue.");
      }
      return user;
    }

    const handleRoute = routes[receivedRequest.route] as (context: unknown) => unknown;
    const result = await handleRoute({ ...receivedRequest, records, user, requireUser, emitEvent });
    if (result instanceof Response) {
      return result;
    }
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }

  async function fetch(request: Request): Promise<Response> {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof HttpError) {
        return error.toResponse();
      }
      console.error(error);
      throw error;
    }
  }

  return {
    records,
    fetch,
    createSocket,
    emitEvent,
    /** Returns the requests that reached `route`, oldest first. */
    getRequests: (route: RouteKey) => receivedRequests.filter((request) => request.route === route),
  };
}
