import { jwtDecode } from "jwt-decode";
import { z } from "zod";

/** A token is renewed once this share of its lifetime has passed: a day of the 90. */
const RENEWAL_LIFETIME_SHARE = 1 / 90;

const claimsSchema = z.object({
  sub: z.string(),
  role: z.string(),
  iat: z.number(),
  exp: z.number(),
});

export type Session = {
  token: string;
  accountId: string;
  role: string;
  /** When the token is due for renewal, in milliseconds since the epoch. */
  renewAt: number;
};

/**
 * Returns `null` for a malformed token. An expired one still gives a session: the phone's clock may
 * be wrong, and cards must stay readable offline, so only the server's 401 ends a session.
 */
export function parseSession(token: string): Session | null {
  try {
    const { sub, role, iat, exp } = claimsSchema.parse(jwtDecode(token));
    const renewAt = (iat + (exp - iat) * RENEWAL_LIFETIME_SHARE) * 1000;
    return { token, accountId: sub, role, renewAt };
  } catch {
    return null;
  }
}
