import { setTimeout } from "node:timers/promises";

import type { Fetch } from "@api/client";
import type { WriteDefinition } from "@offline/defineWrite";
import type { KeyValueStorage } from "@offline/keyValueStorage";
import { AppServices } from "@services/AppServices";

import { createFileStorageStandIn } from "../../dev/device/fileStorage";
import { createKeyValueStorage } from "../../test/fakes/keyValueStorage";
import type { DevServer } from "../support/devServer";
import type { Random } from "./createRandom";
import { pickRequestFault, type RequestFault } from "./requestFaults";

const SERVER_ERROR_STATUSES = [500, 502, 503, 504];
/** The server is killed a few milliseconds into each of these requests. */
const SERVER_RESTART_REQUEST_NUMBERS = [400, 900];
const SERVER_RESTART_DELAY_MS = 5;
const QUEUE_POLL_INTERVAL_MS = 5;
const CRASH_ERROR = new Error("The app process has crashed");
const NETWORK_ERROR = new TypeError("Network request failed");

type PhoneOptions = { server: DevServer; token: string; random: Random };

export type UnreliablePhone = ReturnType<typeof createUnreliablePhone>;

/** Identifies a write by what it sends. A multipart body's boundary differs on each attempt. */
async function describeRequest(request: Request): Promise<string> {
  const body = (await request.clone().text()).replace(/^--.*$/gm, "");
  return `${request.method} ${request.url} ${body}`;
}

/** Runs the app's real services under Node, on a connection and in a process that keep failing. */
export function createUnreliablePhone({ server, token, random }: PhoneOptions) {
  const storage = createKeyValueStorage();
  const files = new Map<string, string>();
  const fileStorage = createFileStorageStandIn({
    getItem: (key) => files.get(key) ?? null,
    setItem: (key, value) => void files.set(key, value),
    removeItem: (key) => void files.delete(key),
  });
  /** The writes that the server accepted, in order. Consecutive replays count once. */
  const acceptedWrites: string[] = [];
  const faultCounts: Record<string, number> = {};
  let requestCount = 0;
  let serverRestart: Promise<void> | undefined;
  let app: ReturnType<typeof launchApp> | undefined;

  async function sendToServer(request: Request) {
    const description = await describeRequest(request);
    const response = await fetch(request);
    if (response.ok && acceptedWrites.at(-1) !== description) acceptedWrites.push(description);
    return response;
  }

  function countFault(fault: RequestFault | "serverRestart") {
    faultCounts[fault] = (faultCounts[fault] ?? 0) + 1;
  }

  async function sendDuringServerRestart(request: Request) {
    countFault("serverRestart");
    serverRestart = setTimeout(SERVER_RESTART_DELAY_MS).then(server.restart);
    return sendToServer(request).finally(() => serverRestart);
  }

  function createErrorResponse() {
    return new Response(null, { status: random.pickItem(SERVER_ERROR_STATUSES) });
  }

  function launchApp() {
    let hasCrashed = false;
    const crash = () => {
      hasCrashed = true;
      services.stop();
    };
    // A crashed process stores nothing more.
    const processStorage: KeyValueStorage = {
      ...storage,
      setItem: (key, value) =>
        hasCrashed ? Promise.reject(CRASH_ERROR) : storage.setItem(key, value),
      removeItem: (key) => (hasCrashed ? Promise.reject(CRASH_ERROR) : storage.removeItem(key)),
    };

    async function sendWithFault(request: Request, fault: RequestFault): Promise<Response> {
      countFault(fault);
      switch (fault) {
        case "droppedRequest":
          throw NETWORK_ERROR;
        case "lostResponse":
          await sendToServer(request);
          throw NETWORK_ERROR;
        case "errorBeforeCommit":
          return createErrorResponse();
        case "errorAfterCommit":
          await sendToServer(request);
          return createErrorResponse();
        case "crashBeforeRequest":
          crash();
          throw NETWORK_ERROR;
        case "crashBeforeResponse":
          await sendToServer(request);
          crash();
          throw NETWORK_ERROR;
        case "crashAfterResponse": {
          const response = await sendToServer(request);
          // The queue gets the response, and the process crashes while it stores the acknowledgement.
          processStorage.setItem = () => {
            crash();
            return Promise.reject(CRASH_ERROR);
          };
          return response;
        }
      }
    }

    const fetchWithFaults: Fetch = (request) => {
      if (request.method === "GET") return fetch(request);
      requestCount += 1;
      if (SERVER_RESTART_REQUEST_NUMBERS.includes(requestCount)) {
        return sendDuringServerRestart(request);
      }
      const fault = pickRequestFault(random);
      return fault ? sendWithFault(request, fault) : sendToServer(request);
    };

    const services = new AppServices({
      apiUrl: server.url,
      fetch: fetchWithFaults,
      storage: processStorage,
      createSocket: () => ({ watchProduct() {}, unwatchProduct() {}, close() {} }),
      device: {
        fileStorage,
        crashReporter: { reportError() {} },
        keychain: { getToken: async () => token, async setToken() {}, async clearToken() {} },
        pushGateway: { async register() {}, onMessage: () => () => {} },
      },
    });
    return { services, started: services.start(), hasCrashed: () => hasCrashed };
  }

  /** Launches the app if it is not running, as after a crash. */
  async function getWriteQueue() {
    await serverRestart;
    if (!app || app.hasCrashed()) app = launchApp();
    await app.started;
    return app.services.accounts.account.get()!.writeQueue;
  }

  return {
    acceptedWrites,
    faultCounts,
    files,
    fileStorage,
    stop: () => app?.services.stop(),

    /** Empties the queue, skipping backoff delays and retrying failed writes as a user would. */
    async sendQueuedWrites() {
      for (;;) {
        const queue = await getWriteQueue();
        const unsentWrite = queue.writes.get().find(({ status }) => status !== "sent");
        if (!unsentWrite) return;
        if (unsentWrite.status === "rejected") {
          throw new Error(`The server rejected the write ${JSON.stringify(unsentWrite)}`);
        }
        if (unsentWrite.status === "failed") await queue.retry(unsentWrite.id);
        queue.flush();
        await setTimeout(QUEUE_POLL_INTERVAL_MS);
      }
    },

    async enqueue<Payload>(definition: WriteDefinition<string, Payload>, payload: Payload) {
      // A write that a crash interrupted was never reported as saved, so the user makes it again.
      for (;;) {
        try {
          const queue = await getWriteQueue();
          return await queue.enqueue(definition, payload);
        } catch (error) {
          if (error !== CRASH_ERROR) throw error;
        }
      }
    },
  };
}
