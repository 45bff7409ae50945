import { jwtDecode } from "jwt-decode";

const TOKEN_LIFETIME_SECONDS = 90 * 24 * 60 * 60;

function encodeSegment(value: object): string {
  return btoa(JSON.stringify(value)).replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

/** Returns an unsigned JWT with the server's claims. Only the in-memory API accepts it. */
export function createToken(user: { id: string; role: string }): string {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    sub: user.id,
    role: user.role,
    iat: issuedAt,
    exp: issuedAt + TOKEN_LIFETIME_SECONDS,
  };
  return `${encodeSegment({ alg: "none" })}.${encodeSegment(claims)}.`;
}

export function readUserId(request: Request): string | undefined {
  const token = request.headers.get("Authorization")?.replace("Bearer ", "");
  return token ? jwtDecode(token).sub : undefined;
}
