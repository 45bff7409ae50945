import { createEmail, expect, test } from "./support/fixtures";
import { renameAccount, signUp } from "./support/steps";

const route = { name: "Profile" } as const;

test("a new member signs in with the emailed code and stays signed in", async ({
  app,
  page,
  server,
}) => {
  const email = createEmail();
  await app.launch({ route });

  await page.getByRole("button", { name: "Sign in" }).click();
  await signUp(page, server, email.toUpperCase(), "Оля");
  await expect(page.getByRole("heading", { name: "Оля" })).toBeVisible();
  await app.setOffline(true);
  await app.restart({ route });

  await expect(page.getByRole("heading", { name: "Оля" })).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
});

test("an offline change survives a restart and is sent on reconnection", async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn(createEmail());
  await app.launch({ route, token: member.token });
  await expect(page.getByText("Become an Expert")).toBeVisible();
  await app.setOffline(true);
  await renameAccount(page, "Anya");
  await expect(page.getByRole("heading", { name: "Anya" })).toBeVisible();

  await app.restart({ route });
  await page.getByRole("button", { name: "Offline · 1 change waiting" }).click();
  await app.setOffline(false);

  await expect(page.getByText("Everything is sent")).toBeVisible();
  expect((await member.api.GET("/me")).data?.displayName).toBe("Anya");
});

test("the app goes offline with the server and catches up when it is back", async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn(createEmail());
  await app.launch({ route, token: member.token });
  await expect(page.getByText("Become an Expert")).toBeVisible();

  await server.stop();
  await renameAccount(page, "Anya");
  await expect(page.getByText("Offline · 1 change waiting")).toBeVisible();
  await server.start();

  await expect(page.getByText(/^Offline/)).toBeHidden({ timeout: 45_000 });
  await expect.poll(async () => (await member.api.GET("/me")).data?.displayName).toBe("Anya");
});

test("a change made on another phone arrives live", async ({ app, page, server }) => {
  const member = await server.signIn(createEmail());
  const socketPromise = page.waitForEvent("websocket", (socket) =>
    socket.url().includes("socket.io"),
  );
  const connectionPromise = socketPromise.then((socket) =>
    socket.waitForEvent("framereceived", ({ payload }) => String(payload).startsWith("40")),
  );
  await app.launch({ route, token: member.token });
  await connectionPromise;
  await expect(page.getByText("Become an Expert")).toBeVisible();

  await member.api.PATCH("/me", { body: { displayName: "Annushka" } });

  await expect(page.getByRole("heading", { name: "Annushka" })).toBeVisible();
});

test("deleting the account signs out and ends its token", async ({ app, page, server }) => {
  const member = await server.signIn(createEmail());
  await app.launch({ route, token: member.token });

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  expect((await member.api.GET("/me")).response.status).toBe(401);
});

test("an account deleted on another phone signs the member out", async ({ app, page, server }) => {
  const member = await server.signIn(createEmail());
  await member.api.DELETE("/me");

  await app.launch({ route, token: member.token });

  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  await expect(page.getByText("Get more from every shop")).toBeVisible();
});
