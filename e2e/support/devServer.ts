import { type ChildProcess, execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

import { expect } from "@playwright/test";
import createClient from "openapi-fetch";

import type { paths } from "@api/schema";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");
const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");
const DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/postgres";
const HEALTH_POLL_INTERVAL_MS = 200;

export type DevServer = Awaited<ReturnType<typeof createDevServer>>;

export function createEmail(): string {
  return `shopper-${randomUUID()}@example.com`;
}

async function findFreePorts(count: number): Promise<number[]> {
  // All stay bound until the last is known, so that no port is returned twice.
  const sockets = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"));
  await Promise.all(sockets.map((socket) => once(socket, "listening")));
  const ports = sockets.map((socket) => (socket.address() as AddressInfo).port);
  await Promise.all(sockets.map((socket) => once(socket.close(), "close")));
  return ports;
}

/** Returns the address of the database `name` on the PostgreSQL server that `DATABASE_URL` names. */
function getDatabaseUrl(name: string): string {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  return serverUrl.replace(/^(.*?:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Returns the real server, not yet started, with its own ports, database and demo data. */
export async function createDevServer() {
  const [port, smtpPort, mailboxPort] = await findFreePorts(3);
  const url = `http://127.0.0.1:${port}`;
  const api = createClient<paths>({ baseUrl: url });
  const databaseName = `tillfinch_e2e_${randomUUID().slice(0, 8)}`;
  const uploadsDirectory = path.join(SERVER_DIRECTORY, "instance", databaseName);
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      API_HOST: "127.0.0.1",
      DATABASE_URL: getDatabaseUrl(databaseName),
      REDIS_URL: "",
    },
  };
  let child: ChildProcess | undefined;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const isHealthy = () =>
    fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );

  /** Does nothing if the server is running. */
  async function start() {
    if (isRunning()) return;
    const ports = [`--port=${port}`, `--smtp-port=${smtpPort}`, `--mailbox-port=${mailboxPort}`];
    let output = "";
    child = spawn(PYTHON_PATH, ["-m", "dev", ...ports], processOptions);
    child.stdout?.on("data", (chunk) => (output += chunk));
    child.stderr?.on("data", (chunk) => (output += chunk));
    await once(child, "spawn");
    while (!(await isHealthy())) {
      if (!isRunning()) throw new Error(`The dev server exited during startup:\n${output}`);
      await setTimeout(HEALTH_POLL_INTERVAL_MS);
    }
  }

  /** Kills the server without a chance to clean up, as a crash would. */
  async function stop() {
    if (child && isRunning()) {
      child.kill("SIGKILL");
      await once(child, "exit");
    }
  }

  async function listMessages(email: string): Promise<{ subject: string }[]> {
    const query = new URLSearchParams({ to: email });
    return (await fetch(`http://127.0.0.1:${mailboxPort}/messages?${query}`)).json();
  }

  const readMessageCounts = new Map<string, number>();

  /** Waits for a message to `email` that no earlier call has read, and returns its code. */
  async function readSignInCode(email: string): Promise<string> {
    await expect
      .poll(async () => (await listMessages(email)).length)
      .toBeGreaterThan(readMessageCounts.get(email) ?? 0);
    const messages = await listMessages(email);
    readMessageCounts.set(email, messages.length);
    return messages.at(-1)?.subject.slice(0, 6) ?? "";
  }

  /** Signs in through the API, and gives a new account a display name. */
  async function signIn(email: string) {
    readMessageCounts.set(email, (await listMessages(email)).length);
    await api.POST("/auth/code", { body: { email } });
    const code = await readSignInCode(email);
    const { data, error } = await api.POST("/auth/verify", { body: { email, code } });
    if (!data) throw new Error(`Sign-in as ${email} failed: ${JSON.stringify(error)}`);

    const headers = { Authorization: `Bearer ${data.token}` };
    const memberApi = createClient<paths>({ baseUrl: url, headers });
    const update = data.user.displayName
      ? undefined
      : await memberApi.PATCH("/me", { body: { displayName: "Test Shopper" } });
    return { token: data.token, user: update?.data ?? data.user, api: memberApi };
  }

  return {
    url,
    api,
    start,
    stop,
    readSignInCode,
    signIn,
    async restart() {
      await stop();
      readMessageCounts.clear();
      await start();
    },
    async dispose() {
      await stop();
      await promisify(execFile)(PYTHON_PATH, ["-m", "dev", "--drop-database"], processOptions);
      await rm(uploadsDirectory, { force: true, recursive: true });
    },
  };
}
