import { CallError } from "@api/errors";

export type SendErrorClass =
  /** The session has ended; the write waits for the account's next sign-in. */
  | "unauthorized"
  /** The cause passes by itself; retried without limit. */
  | "transient"
  /** The server may fail on this write every time; retried a limited number of times. */
  | "serverError"
  /** The server refused the write; it is dropped. */
  | "rejected"
  /** The server never judged the write; the user decides whether to retry or discard it. */
  | "unsendable";

export function classifySendError(error: unknown): SendErrorClass {
  if (!(error instanceof CallError)) return "unsendable";
  const { status, code } = error;
  if (status === 401) return "unauthorized";
  if (status === 500) return "serverError";
  if (status === undefined || status === 408 || status === 429 || status > 500) return "transient";
  // A response without an error code comes from a proxy, such as a 404 during a deployment.
  return code === undefined ? "unsendable" : "rejected";
}
