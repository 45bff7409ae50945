import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type FetchResponse,
  type MaybeOptionalInit,
} from "openapi-fetch";

import { CallError } from "./errors";
import type { paths } from "./schema";

export const REQUEST_TIMEOUT_MS = 10_000;
export const UPLOAD_TIMEOUT_MS = 120_000;

type Method = "get" | "post" | "put" | "patch" | "delete";
type PathWith<M extends Method> = ClientPathsWithMethod<Client<paths>, M> & keyof paths;
type Operation<M extends Method, Path extends keyof paths> = NonNullable<paths[Path][M]>;
type CallOptions<M extends Method, Path extends keyof paths> = MaybeOptionalInit<paths[Path], M>;
type ResponseBody<M extends Method, Path extends keyof paths> = Extract<
  FetchResponse<Operation<M, Path>, object, "application/json">,
  { error?: never }
>["data"];

type Call<M extends Method> = <Path extends PathWith<M>>(
  path: Path,
  ...options: undefined extends CallOptions<M, Path>
    ? [CallOptions<M, Path>?]
    : [CallOptions<M, Path>]
) => Promise<NonNullable<ResponseBody<M, Path>>>;

/** Calls resolve with the response body, or reject with a `CallError`. */
export type ServerApi = { [M in Method]: Call<M> } & {
  upload: <M extends "post" | "put", Path extends PathWith<M>>(
    method: M,
    path: Path,
    options: Pick<NonNullable<CallOptions<M, Path>>, "params"> & { form: FormData },
  ) => Promise<NonNullable<ResponseBody<M, Path>>>;
  /** Makes a server-relative URL, such as an image's, absolute. */
  resolveUrl: (url: string) => string;
  getAuthHeaders: () => Record<string, string>;
};

export type Fetch = (request: Request) => Promise<Response>;

export type CallResult = {
  /** The method and route template, such as `GET /products/{gtin}`. Never holds user data. */
  route: string;
  token: string | null;
  error: CallError | null;
};

export type ServerApiOptions = {
  baseUrl: string;
  fetch: Fetch;
  getToken: () => string | null;
  /** Runs after every call that the caller did not cancel. */
  onCallSettled?: (result: CallResult) => void;
};

type UntypedOptions = { signal?: AbortSignal | null; params?: unknown; body?: unknown };
type UntypedResult = { data?: unknown; error?: unknown; response: Response };
type UntypedRequest = (method: Method, path: string, options: object) => Promise<UntypedResult>;

function buildAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Runs `send` until it settles, `timeoutMs` elapses or `callerSignal` aborts. */
async function sendWithTimeout(
  send: (signal: AbortSignal) => Promise<UntypedResult>,
  timeoutMs: number,
  callerSignal?: AbortSignal | null,
): Promise<UntypedResult> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  callerSignal?.addEventListener("abort", abort);
  if (callerSignal?.aborted) abort();
  try {
    return await send(controller.signal);
  } catch (error) {
    if (callerSignal?.aborted) throw error;
    throw new CallError(controller.signal.aborted ? "timeout" : "network");
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener("abort", abort);
  }
}

export function createServerApi(clientOptions: ServerApiOptions): ServerApi {
  const { fetch, getToken, onCallSettled } = clientOptions;
  const baseUrl = clientOptions.baseUrl.replace(/\/$/, "");
  // The `ServerApi` type checks each call against the schema; one untyped path serves them all.
  const request = createClient<paths>({ baseUrl, fetch }).request as UntypedRequest;

  async function call(
    method: Method,
    path: string,
    options: UntypedOptions = {},
    timeoutMs = REQUEST_TIMEOUT_MS,
  ) {
    const route = `${method.toUpperCase()} ${path}`;
    const token = getToken();
    const headers = buildAuthHeaders(token);
    try {
      const { data, error, response } = await sendWithTimeout(
        (signal) => request(method, path, { ...options, headers, signal }),
        timeoutMs,
        options.signal,
      );
      if (!response.ok) throw new CallError("http", { status: response.status, body: error });
      onCallSettled?.({ route, token, error: null });
      return data as never;
    } catch (error) {
      if (error instanceof CallError) onCallSettled?.({ route, token, error });
      throw error;
    }
  }

  const createCall = (method: Method) => (path: string, options?: unknown) =>
    call(method, path, options as UntypedOptions | undefined);

  return {
    get: createCall("get") as Call<"get">,
    post: createCall("post") as Call<"post">,
    put: createCall("put") as Call<"put">,
    patch: createCall("patch") as Call<"patch">,
    delete: createCall("delete") as Call<"delete">,
    upload: (method, path, { form, ...options }) =>
      call(method, path, { ...options, body: form }, UPLOAD_TIMEOUT_MS),
    resolveUrl: (url) => (url.startsWith("/") ? `${baseUrl}${url}` : url),
    getAuthHeaders: () => buildAuthHeaders(getToken()),
  };
}
