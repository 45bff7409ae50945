import type { ErrorEvent, Exception } from "@sentry/react-native";

const EVENT_FIELDS = [
  "debug_meta",
  "dist",
  "environment",
  "event_id",
  "level",
  "platform",
  "release",
  "sdk",
  "timestamp",
] as const;
const FRAME_FIELDS = [
  "colno",
  "filename",
  "function",
  "in_app",
  "instruction_addr",
  "lineno",
  "platform",
] as const;

function pickFields<Source extends object, Field extends keyof Source>(
  source: Source | undefined,
  fields: readonly Field[],
) {
  const entries = fields.map((field) => [field, source?.[field]]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Pick<
    Source,
    Field
  >;
}

function scrubException({ type, mechanism, stacktrace }: Exception, value: string): Exception {
  return {
    type,
    value,
    mechanism: mechanism && pickFields(mechanism, ["type", "handled"]),
    stacktrace: { frames: stacktrace?.frames?.map((frame) => pickFields(frame, FRAME_FIELDS)) },
  };
}

/**
 * Rebuilds a Sentry event from the fields that cannot hold personal data.
 *
 * An error's message is dropped too: it can quote any input, and no pattern recognises search text.
 * The error type, the stack trace and a failed call's route template identify the fault.
 */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const tags = pickFields(event.tags, ["route", "failure"]);
  const failedCall = tags.route && `${String(tags.route)} failed: ${String(tags.failure)}`;
  const message = failedCall || "Message removed";
  return {
    ...pickFields(event, EVENT_FIELDS),
    type: undefined,
    tags,
    // Every failed call is reported from one place, so the stack trace would merge them all.
    fingerprint: failedCall ? [failedCall] : undefined,
    contexts: {
      app: pickFields(event.contexts?.app, ["app_version", "app_build", "in_foreground"]),
      device: pickFields(event.contexts?.device, ["manufacturer", "model", "arch", "memory_size"]),
      os: pickFields(event.contexts?.os, ["name", "version"]),
    },
    exception: { values: event.exception?.values?.map((value) => scrubException(value, message)) },
  };
}
