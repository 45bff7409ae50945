import type { ErrorEvent } from "@sentry/react-native";

import { scrubCrashEvent } from "./scrubCrashEvent";

const FRAME = { filename: "app:///index.bundle", function: "saveCard", lineno: 1, colno: 52 };

/** Returns an event that holds `secret` everywhere that the SDK or an error can put free text. */
function createEvent(secret: string): ErrorEvent {
  return {
    type: undefined,
    release: "tillfinch@1.0.0",
    message: secret,
    logentry: { message: secret },
    transaction: secret,
    server_name: secret,
    fingerprint: [secret],
    user: { id: secret, email: secret, geo: { city: secret } },
    request: {
      url: `https://api.example.com/search?q=${secret}`,
      headers: { Authorization: secret },
      data: secret,
    },
    breadcrumbs: [{ category: "console", message: secret, data: { url: secret } }],
    extra: { payload: secret },
    tags: { query: secret },
    contexts: {
      app: { app_version: "1.0.0", view_names: [secret] },
      device: { model: "Pixel 8", name: secret },
      os: { name: "Android", version: "16" },
      route: { params: secret },
    },
    exception: {
      values: [
        {
          type: "TypeError",
          value: `Cannot parse ${secret}`,
          mechanism: { type: "onerror", handled: false, data: { input: secret } },
          stacktrace: { frames: [{ ...FRAME, vars: { input: secret } }] },
        },
      ],
    },
  };
}

it.each([
  ["an email", "marina@example.com"],
  ["a token", "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl"],
  ["a card number", "GM-2900 0001"],
  ["a fiscal number", "9287440300000001"],
  ["search text", "тест на беременность"],
  ["a location", "55.7558,37.6173"],
])("removes %s", (_kind, secret) => {
  expect(JSON.stringify(scrubCrashEvent(createEvent(secret)))).not.toContain(secret);
});

it("keeps what locates the fault", () => {
  expect(scrubCrashEvent(createEvent("secret"))).toMatchObject({
    release: "tillfinch@1.0.0",
    contexts: { device: { model: "Pixel 8" }, os: { name: "Android", version: "16" } },
    exception: {
      values: [
        { type: "TypeError", mechanism: { handled: false }, stacktrace: { frames: [FRAME] } },
      ],
    },
  });
});

it("names and groups a failed call by its route template", () => {
  const event = { ...createEvent("secret"), tags: { route: "GET /search", failure: "500" } };

  expect(scrubCrashEvent(event)).toMatchObject({
    fingerprint: ["GET /search failed: 500"],
    exception: { values: [{ value: "GET /search failed: 500" }] },
  });
});
