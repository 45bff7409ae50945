import { createServerApi, type Fetch, REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from "./client";
import { isNotFoundError } from "./errors";

const PRODUCT_PARAMS = { path: { gtin: "4600000000015" } };

function createClient(fetch: Fetch, token: string | null = null) {
  const onCallSettled = jest.fn();
  const api = createServerApi({
    baseUrl: "https://api.example.com/",
    fetch,
    getToken: () => token,
    onCallSettled,
  });
  return { api, onCallSettled };
}

const neverRespond: Fetch = ({ signal }) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Aborted"))),
  );

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ["token", "Bearer token"],
  [null, null],
])("sends the token %j as the Authorization header %j", async (token, expectedHeader) => {
  const { api } = createClient(
    async ({ headers }) => Response.json({ header: headers.get("Authorization") }),
    token,
  );

  expect(await api.get("/config")).toEqual({ header: expectedHeader });
});

it("throws the server's code and message", async () => {
  const body = { error: { code: "product_not_found", message: "Not found" } };
  const { api } = createClient(async () => Response.json(body, { status: 404 }));

  const error = await api
    .get("/products/{gtin}", { params: PRODUCT_PARAMS })
    .catch((error) => error);

  expect(error).toMatchObject({ kind: "http", status: 404, ...body.error });
  expect(isNotFoundError(error)).toBe(true);
});

it("does not take a proxy's 404 page for a missing record", async () => {
  const { api } = createClient(async () => new Response("<h1>nginx</h1>", { status: 404 }));

  const error = await api.get("/config").catch((error) => error);

  expect(isNotFoundError(error)).toBe(false);
  expect(error.message).not.toContain("nginx");
});

it("treats a truncated response as a network error", async () => {
  const { api } = createClient(async () => new Response('{"currency":'));

  await expect(api.get("/config")).rejects.toMatchObject({ kind: "network" });
});

it("times out after 10 seconds, which is never a missing record", async () => {
  const errorPromise = createClient(neverRespond)
    .api.get("/config")
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await errorPromise).toMatchObject({ kind: "timeout" });
  expect(isNotFoundError(await errorPromise)).toBe(false);
});

it("gives an upload a longer timeout", async () => {
  const onError = jest.fn();
  createClient(neverRespond)
    .api.upload("post", "/products", { form: new FormData() })
    .catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(UPLOAD_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: "timeout" }));
});

it("does not report a cancelled call as a failure", async () => {
  const { api, onCallSettled } = createClient(neverRespond);
  const controller = new AbortController();
  const call = api.get("/config", { signal: controller.signal });

  controller.abort();

  await expect(call).rejects.toThrow("Aborted");
  expect(onCallSettled).not.toHaveBeenCalled();
});

it("reports a call by its route template", async () => {
  const { api, onCallSettled } = createClient(async () => Response.json({}));

  await api.get("/products/{gtin}", { params: PRODUCT_PARAMS });

  expect(onCallSettled).toHaveBeenCalledWith({
    route: "GET /products/{gtin}",
    token: null,
    error: null,
  });
});

it.each([
  ["/uploads/a.jpg", "https://api.example.com/uploads/a.jpg"],
  ["https://cdn.example.com/a.jpg", "https://cdn.example.com/a.jpg"],
])("resolves %s", (url, expectedUrl) => {
  expect(createClient(neverRespond).api.resolveUrl(url)).toBe(expectedUrl);
});
