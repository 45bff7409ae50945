import { z } from "zod";

export type CallErrorKind = "network" | "timeout" | "http";

const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Try again.";
const DEFAULT_MESSAGES: Record<CallErrorKind, string> = {
  network: "Can't reach Tillfinch. Check your connection and try again.",
  timeout: "This is taking too long. Check your connection and try again.",
  http: "Something went wrong on our side. Try again in a moment.",
};
const GATEWAY_STATUSES = [502, 503, 504];

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** A failed API call. `message` is always fit to show to the user. */
export class CallError extends Error {
  readonly kind: CallErrorKind;
  readonly status?: number;
  /** The server's error code. Undefined when a proxy, not the server, wrote the response. */
  readonly code?: string;

  constructor(kind: CallErrorKind, response?: { status: number; body: unknown }) {
    const serverError = errorBodySchema.safeParse(response?.body).data?.error;
    super(serverError?.message ?? DEFAULT_MESSAGES[kind]);
    this.name = "CallError";
    this.kind = kind;
    this.status = response?.status;
    this.code = serverError?.code;
  }
}

/** Tells whether the server itself answered that the record does not exist. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof CallError && error.status === 404 && error.code !== undefined;
}

/** Tells whether the call's token belongs to an account that no longer exists. */
export function isAccountDeletedError(error: unknown): boolean {
  return error instanceof CallError && error.code === "account_deleted";
}

/** Tells whether the call failed for want of a network or of a running server. */
export function isUnreachableError(error: unknown): boolean {
  if (!(error instanceof CallError)) return false;
  return error.status === undefined || GATEWAY_STATUSES.includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof CallError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
