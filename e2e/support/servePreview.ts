import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

const DEV_DIRECTORY = path.join(__dirname, "../../dev");
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html",
  ".js": "text/javascript",
};

/** Playwright's global setup. Exports and serves the dev entry, unless `PREVIEW_URL` is set. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return;
  }
  execFileSync("npx", ["expo", "export", "--platform", "web"], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://127.0.0.1");
    // A path without an extension is a deep link.
    const filePath = path.join(EXPORT_DIRECTORY, path.extname(pathname) ? pathname : "index.html");
    if (!existsSync(filePath)) {
      response.writeHead(404).end();
      return;
    }
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    response.writeHead(200, { "Content-Type": contentType }).end(readFileSync(filePath));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => void server.close();
}
