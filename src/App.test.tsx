import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createToken } from "../dev/api/core/tokens";
import { SAMPLE_USERS } from "../dev/api/users";
import { enterCode, requestCode, signInAs } from "../test/accountSteps";
import { pressButton } from "../test/pressButton";
import { renderApp } from "../test/renderApp";

const DAY_MS = 24 * 60 * 60 * 1000;
const route = { name: "Profile" } as const;

function createOldToken(ageDays: number) {
  const dateSpy = jest.spyOn(Date, "now").mockReturnValue(Date.now() - ageDays * DAY_MS);
  const token = createToken(SAMPLE_USERS.member);
  dateSpy.mockRestore();
  return token;
}

describe("the session", () => {
  it("renews a token that is more than a day old", async () => {
    const oldToken = createOldToken(2);
    const { phone } = await renderApp({
      route,
      prepare: ({ phone }) => phone.device.keychain.setToken(oldToken),
    });

    await waitFor(async () =>
      expect([oldToken, null]).not.toContain(await phone.device.keychain.getToken()),
    );
  });

  it("does not renew a fresh token", async () => {
    const app = await renderApp({ route, account: "member" });
    await screen.findByRole("heading", { name: "Anna" });

    expect(app.api.getRequests("POST /auth/refresh")).toEqual([]);
  });

  it("follows a change of role", async () => {
    const app = await renderApp({ route, account: "member" });
    await screen.findByRole("heading", { name: "Anna" });
    app.api.records.users[0]!.role = "moderator";

    await act(async () => app.api.emitEvent({ name: "accountChanged", topic: "profile" }));

    expect(await screen.findByRole("button", { name: /^Moderation/ })).toBeOnTheScreen();
  });
});

describe("a guest's member action", () => {
  async function startReviewAsGuest() {
    const app = await renderApp();
    const gtin = app.api.records.products[0]!.id;
    await app.restart([{ name: "Profile" }, { name: "Product", params: { gtin } }]);
    await pressButton("Rate & review");
  }

  it("continues after sign-in", async () => {
    await startReviewAsGuest();

    await requestCode(SAMPLE_USERS.moderator.email);
    await enterCode();

    expect(await screen.findByRole("button", { name: "Save review" })).toBeOnTheScreen();
  });

  it("is forgotten when the guest closes Sign in", async () => {
    await startReviewAsGuest();
    await pressButton("Close");
    await pressButton("Back");

    await signInAs(SAMPLE_USERS.moderator.email);

    expect(await screen.findByRole("heading", { name: "Pavel" })).toBeOnTheScreen();
  });
});

describe("notices and links", () => {
  it("shows a live notice as a toast that opens its screen", async () => {
    const app = await renderApp({ route, account: "member" });
    const notice = { text: "Oleg thanked you", path: "reviews" };

    await act(async () => app.api.emitEvent({ name: "accountChanged", topic: "reviews", notice }));
    expect(await screen.findByText(notice.text)).toBeOnTheScreen();
    await pressButton("View");

    expect(await screen.findByRole("heading", { name: "My reviews" })).toBeOnTheScreen();
  });

  it("registers a member for push with the session's token", async () => {
    const { phone } = await renderApp({ route, account: "member" });
    await screen.findByRole("heading", { name: "Anna" });

    expect(phone.getState().pushToken).toBe(await phone.device.keychain.getToken());
  });

  it("shows a push message as a toast that opens its screen", async () => {
    const { phone } = await renderApp({ route, account: "member" });
    await screen.findByRole("heading", { name: "Anna" });

    await act(async () => phone.sendPushMessage({ text: "Look at this", path: "history" }));
    await pressButton("View");

    expect(await screen.findByRole("heading", { name: "History" })).toBeOnTheScreen();
  });

  it("starts at a deep link, with the tabs behind it", async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("tillfinch://history");
    await renderApp();

    expect(await screen.findByRole("heading", { name: "History" })).toBeOnTheScreen();
    await pressButton("Back");

    expect(await screen.findByRole("tab", { name: "Scan" })).toBeOnTheScreen();
  });
});

describe("crash reports", () => {
  async function failProductCall(status: number) {
    const app = await renderApp({
      route: { name: "Product", params: { gtin: "4600000000015" } },
      prepare: ({ faults }) =>
        faults.add({ kind: "status", status, route: "GET /products/{gtin}" }),
    });
    await screen.findByRole("button", { name: "Retry" });
    return app.phone.getState().reportedErrors;
  }

  it("reports a failed call by its route template", async () => {
    expect(await failProductCall(500)).toContainEqual({
      error: new Error("GET /products/{gtin} failed: 500"),
      tags: { route: "GET /products/{gtin}", failure: "500" },
    });
  });

  it("does not report a refusal", async () => {
    expect(await failProductCall(429)).toEqual([]);
  });

  it("reports a crashed screen, and recovers without the data that crashed it", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    const app = await renderApp({
      route,
      account: "member",
      prepare: ({ api }) => Object.assign(api.records.users[0]!, { reviewCount: null }),
    });
    await screen.findByText("Tillfinch hit a problem");
    app.api.records.users[0]!.reviewCount = 3;

    await pressButton("Start again");
    await userEvent.press(await screen.findByRole("tab", { name: "Profile" }));

    expect(await screen.findByText("3 / 10")).toBeOnTheScreen();
    expect(app.phone.getState().reportedErrors[0]?.error).toBeInstanceOf(TypeError);
    consoleError.mockRestore();
  });
});
