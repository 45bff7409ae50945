import { setTimeout } from "node:timers/promises";

import type { Fetch } from "@api/client";
import type { WriteDefinition } from "@offline/defineWrite";
import type { KeyValueStorage } from "@offline/keyValueStorage";
import { AppServices } from "@services/AppServices";

import { createFileStorageStandIn } from "../../dev/device/fileStorage";
import { createKeyValueStorage } from "../../test/fakes/keyValueStorage";
import type { DevServer } from "../support/devServer";
import type { Random } from "./createRandom";

/** Each entry is one chance in `FAULT_ODDS`, per request. */
const FAULTS = [
  ...Array<"droppedRequest">(8).fill("droppedRequest"),
  ...Array<"lostResponse">(8).fill("lostResponse"),
  ...Array<"errorBeforeCommit">(4).fill("errorBeforeCommit"),
  ...Array<"errorAfterCommit">(4).fill("errorAfterCommit"),
  "crashBeforeRequest",
  "crashBeforeResponse",
  "crashAfterResponse",
] as const;
const FAULT_ODDS = 100;
/** The server is killed a few milliseconds into each of these requests. */
const SERVER_RESTART_REQUEST_NUMBERS = [400, 900];
const SERVER_RESTART_DELAY_MS = 5;

type PhoneOptions = { server: DevServer; token: string; random: Random };

const CRASH_ERROR = new Error("The app process has crashed");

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
  let app: ReturnType<typeof launchApp>;

  async function sendToServer(request: Request) {
    const description = await describeRequest(request);
    const response = await fetch(request);
    if (response.ok && acceptedWrites.at(-1) !== description) acceptedWrites.push(description);
    return response;
  }

  function countFault(fault: string) {
    faultCounts[fault] = (faultCounts[fault] ?? 0) + 1;
  }

  async function sendDuringServerRestart(request: Request) {
    countFault("serverRestart");
    serverRestart = setTimeout(SERVER_RESTART_DELAY_MS).then(server.restart);
    return sendToServer(request).finally(() => serverRestart);
  }

  function launchApp() {
    let hasCrashed = false;
    const crash = () => {
      hasCrashed = true;
      services.stop();
    };
    // A dead process stores nothing more.
    const processStorage: KeyValueStorage = {
      ...storage,
      setItem: (key, value) =>
        hasCrashed ? Promise.reject(CRASH_ERROR) : storage.setItem(key, value),
      removeItem: (key) => (hasCrashed ? Promise.reject(CRASH_ERROR) : storage.removeItem(key)),
    };

    const fetchWithFaults: Fetch = async (request) => {
      if (request.method === "GET") return fetch(request);
      requestCount += 1;
      if (SERVER_RESTART_REQUEST_NUMBERS.includes(requestCount))
        return sendDuringServerRestart(request);
      const fault = FAULTS[random.getInteger(FAULT_ODDS)];
      if (!fault) return sendToServer(request);
      countFault(fault);

      const isDelivered = !["droppedRequest", "errorBeforeCommit", "crashBeforeRequest"].includes(
        fault,
      );
      const response = isDelivered ? await sendToServer(request) : undefined;
      if (fault.startsWith("error")) {
        return new Response(null, { status: random.pickItem([500, 502, 503, 504]) });
      }
      if (response && fault === "crashAfterResponse") {
        // The queue gets the answer, and the process dies while it stores the acknowledgement.
        processStorage.setItem = () => {
          crash();
          return Promise.reject(CRASH_ERROR);
        };
        return response;
      }
      if (fault.startsWith("crash")) crash();
      throw new TypeError("Network request failed");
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
    getWriteQueue,
    stop: () => app.services.stop(),

    async enqueue<Payload>(definition: WriteDefinition<string, Payload>, payload: Payload) {
      // A write that a crash interrupted was never reported as saved, so the user makes it again.
      for (;;) {
        try {
          return await (await getWriteQueue()).enqueue(definition, payload);
        } catch (error) {
          if (error !== CRASH_ERROR) throw error;
        }
      }
    },
  };
}
