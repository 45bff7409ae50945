import * as Sentry from "@sentry/react-native";

import { scrubCrashEvent } from "@utils/scrubCrashEvent";

import { createCrashReporter } from "./createCrashReporter";

jest.mock("@sentry/react-native", () => ({ captureException: jest.fn(), init: jest.fn() }));

const DSN = "https://key@sentry.example/1";

test("never starts Sentry without a DSN", () => {
  jest.spyOn(console, "warn").mockImplementation();
  createCrashReporter(undefined).reportError(new Error("Failure"));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test("starts Sentry with the scrubber and without breadcrumbs", () => {
  createCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: DSN, beforeSend: scrubCrashEvent, maxBreadcrumbs: 0 }),
  );
});

test("reports an error with its tags", () => {
  const error = new Error("Failure");
  createCrashReporter(DSN).reportError(error, { route: "GET /config" });

  expect(Sentry.captureException).toHaveBeenCalledWith(error, { tags: { route: "GET /config" } });
});
