import * as Sentry from "@sentry/react-native";

import { scrubCrashEvent } from "@utils/scrubCrashEvent";

import type { CrashReporter } from "../types";

/** Starts Sentry, which also catches unhandled errors. Without `dsn`, nothing is ever sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: (error, tags) => console.warn(error, tags) };
  }

  Sentry.init({
    dsn,
    beforeSend: scrubCrashEvent,
    // Native crashes bypass `beforeSend`, so these stop personal data from being collected at all.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
  });
  return { reportError: (error, tags) => void Sentry.captureException(error, { tags }) };
}
