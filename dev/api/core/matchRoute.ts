/** Returns the path parameters if `request` matches `route` (`GET /products/{gtin}`), else null. */
export function matchRoute(route: string, request: Request): Record<string, string> | null {
  const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
  const match = pattern.exec(`${request.method} ${new URL(request.url).pathname}`);
  if (!match) {
    return null;
  }
  return Object.fromEntries(
    Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]),
  );
}
