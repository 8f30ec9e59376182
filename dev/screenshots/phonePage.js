import { setTimeout as sleep } from "node:timers/promises";

const LOAD_TIMEOUT_MS = 90_000;
const STEP_TIMEOUT_MS = 30_000;
// Longer than the search box's wait and the screens' animations.
const QUIET_MS = 450;
const LONG_PRESS_MS = 800;

const NOT_COVERED = ':not([aria-hidden="true"] *)';
const CONTROL = ":is(button, a, input, [tabindex])";

// A narrow phone has a home button. The others have a notch and a home bar.
function shapeOf(width) {
  if (width < 360) return { height: Math.round((width * 16) / 9), insets: { top: 20, bottom: 0 } };
  return { height: Math.round((width * 844) / 390), insets: { top: 47, bottom: 34 } };
}

function centre(element) {
  element.scrollIntoView({ block: "center" });
}

function collectConsoleErrors(page) {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack));
  page.on("console", (message) => {
    // Chromium itself reports each refused or cut request, which offline and failing scenes are there to show.
    const isRequestNote = message.text().startsWith("Failed to load resource");
    if (message.type() === "error" && !isRequestNote) errors.push(message.text());
  });
  return errors;
}

// Gives a function that waits until the app has stopped calling the API.
function watchCalls(page, apiPort) {
  const calls = new Set();
  let lastEnd = 0;
  const onEnd = (request) => calls.delete(request) && (lastEnd = Date.now());
  page.on("request", (request) => request.url().includes(`:${apiPort}/`) && calls.add(request));
  page.on("requestfinished", onEnd).on("requestfailed", onEnd);

  return async function settle() {
    const deadline = Date.now() + STEP_TIMEOUT_MS;
    do {
      await sleep(QUIET_MS);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    } while ((calls.size > 0 || Date.now() - lastEnd < QUIET_MS) && Date.now() < deadline);
  };
}

// A browser tab the size of a phone, and what a scene can do in it.
export async function openPhonePage(browser, { apiPort, timeZone, ...size }) {
  const page = await browser.newPage({ deviceScaleFactor: 2, locale: "en-US", timezoneId: timeZone });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  let scrolledTo = null;

  const settle = watchCalls(page, apiPort);
  const isCallTo = (path) => (url) => url.port === String(apiPort) && url.pathname.startsWith(path);
  const onTop = (locator) => locator.and(page.locator(NOT_COVERED)).filter({ visible: true });
  const named = (name) => onTop(page.getByLabel(name, { exact: true }).or(page.getByText(name, { exact: true })));
  const control = (name, index = 0) =>
    named(name)
      .and(page.locator(`${CONTROL}, ${CONTROL} *`))
      .nth(index);

  const app = {
    page,
    settle,
    consoleErrors: collectConsoleErrors(page),
    tap: (name, { index } = {}) => control(name, index).click(),
    longPress: (name, { index } = {}) => control(name, index).click({ delay: LONG_PRESS_MS }),
    type: (label, text) => named(label).and(page.locator("input, textarea")).fill(text),
    goBack: () => control(/(Go|,) back$/).click(),
    see: (name) => named(name).first().waitFor(),

    async scrollTo(name) {
      scrolledTo = await named(name).first().elementHandle();
      await scrolledTo.evaluate(centre);
    },

    async resize({ width = 390, height = shapeOf(width).height }) {
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: shapeOf(width).insets });
      await page.setViewportSize({ width, height });
      if (!scrolledTo) return;
      await settle();
      await scrolledTo.evaluate(centre);
    },

    async open(previewUrl) {
      const [bundle] = await Promise.all([
        page.waitForResponse(/\/index[.-]/, { timeout: LOAD_TIMEOUT_MS }),
        page.goto(`${previewUrl}/?apiPort=${apiPort}`, { timeout: LOAD_TIMEOUT_MS })
      ]);
      if (!bundle.ok()) throw new Error(`The app does not bundle: ${await (await fetch(bundle.url())).text()}`);
      await named("Sign in").first().waitFor({ timeout: LOAD_TIMEOUT_MS });
    },

    async signIn({ email, password }) {
      await app.type("Email", email);
      await app.type("Password", password);
      await app.tap("Sign in");
      await app.see("Pipeline");
      await settle();
    },

    // The app pulls whenever it comes to the front.
    async sync() {
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
      await settle();
    },

    // Only the API is cut off. The preview still has to load images, which a phone has in its bundle.
    async goOffline() {
      await page.route(isCallTo("/"), (route) => route.abort());
      await page.evaluate(() => {
        Object.defineProperty(navigator, "onLine", { value: false });
        window.dispatchEvent(new Event("offline"));
      });
    },

    failRequests(path) {
      const headers = {
        "Fieldpace-Time": new Date().toISOString(),
        "Access-Control-Allow-Origin": "*",
        "Access-Control-Expose-Headers": "*"
      };
      const json = { code: "serverError", message: "Something went wrong on the server. Try again." };
      return page.route(isCallTo(path), (route) => route.fulfill({ status: 500, headers, json }));
    }
  };

  // A running Metro would otherwise reload the app in the middle of a scene, whenever someone saves a file.
  await page.routeWebSocket(/./, () => {});
  await app.resize(size);
  return app;
}
