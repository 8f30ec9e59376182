import { withDatabase } from "@fieldpace/backend/src/config/database.js";
import { bodyOf, newAccount } from "@fieldpace/backend/test/support/firm.js";
import { createScratchDatabase } from "@fieldpace/backend/test/support/scratchDatabase.js";
import { sendRequest } from "@fieldpace/backend/test/support/sendRequest.js";
import { TEST_ENV } from "@fieldpace/backend/test/support/testApi.js";
import { DEMO_EMAILS, DEMO_PASSWORD } from "../demo/logins.js";
import { seedFirm } from "../demo/seedFirm.js";
import { startDevApi } from "../server/devApi.js";
import { launchChromium } from "./chromium.js";
import { openPhonePage } from "./phonePage.js";
import { startPreview } from "./preview.js";

// A zone where it is now between 11:00 and noon, so that pictures show a workday under way whenever they are taken.
function lateMorningZone() {
  const hoursBehind = new Date().getUTCHours() - 11;
  return `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`;
}

// Gives the account's email and password, and an access token.
async function accountFor(role, apiUrl, timeZone) {
  const isNew = role === "newcomer";
  const body = isNew
    ? newAccount({ organizationName: "Newby Advisors", currency: "USD", timeZone })
    : { email: DEMO_EMAILS[role], password: DEMO_PASSWORD };
  const { accessToken, user } = await bodyOf(
    sendRequest(apiUrl, "POST", isNew ? "/auth/signup" : "/auth/login", { body })
  );
  return { ...body, accessToken, user };
}

// Runs `work(withApp)` with Chromium, the preview, and an API on a scratch copy of the demo firm.
export async function withStage({ previewUrl }, work) {
  const cleanUps = [];
  try {
    const browser = await launchChromium();
    const timeZone = lateMorningZone();
    process.once("SIGINT", () => browser.close());
    cleanUps.push(() => browser.close());

    const database = await createScratchDatabase();
    cleanUps.push(database.drop);
    await withDatabase(database.url, (db) => seedFirm(db, { timeZone }));

    const api = await startDevApi({ ...TEST_ENV, DATABASE_URL: database.url, LOG_LEVEL: "error" });
    const apiUrl = `http://127.0.0.1:${api.port}`;
    cleanUps.push(api.stop);

    const preview = previewUrl ? { url: previewUrl, stop() {} } : await startPreview();
    cleanUps.push(preview.stop);

    // Runs `use(app)` on a freshly installed app, signed in `as` a demo role or "newcomer", or else signed out.
    async function withApp({ as, width, height }, use) {
      const account = as && (await accountFor(as, apiUrl, timeZone));
      const app = await openPhonePage(browser, { apiPort: api.port, timeZone, width, height });
      app.user = account?.user;
      app.api = (method, path, body) =>
        bodyOf(sendRequest(apiUrl, method, path, { body, token: account?.accessToken }));
      try {
        await app.open(preview.url);
        if (account) await app.signIn(account);
        return await use(app);
      } catch (error) {
        error.message = [error.message, ...app.consoleErrors].join("\n");
        throw error;
      } finally {
        await app.page.close();
      }
    }

    return await work(withApp);
  } finally {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  }
}
