import { setTimeout as sleep } from "node:timers/promises";
import { createApp } from "../../src/createApp";
import { mountApp } from "./desk";
import { eventually } from "./eventually";
import { checkNativeViews } from "./nativeViews";
import { elementsNamed, headerTitle, screenError, visibleTexts } from "./reading";
import { startPhone } from "./storePhone";
import { testDevice } from "./testDevice";
import * as touch from "./touching";

export { openStore } from "./storePhone";

// The whole app, signed in as `person` and on Home, with what a user can see and do there.
export async function openApp(person, device = testDevice()) {
  const phone = await startPhone(createApp, person, device);
  const restartStore = phone.restart;
  let view;

  function show() {
    view = mountApp(phone.app.App);
    phone.screen = view.queries;
  }

  // The pause lets the app finish what it does at once, such as checking a form and storing the edit.
  function action(perform, { taps }) {
    return async (...args) => {
      await perform(view.root, ...args);
      phone.taps += taps;
      await sleep(1);
      checkNativeViews(view.root);
    };
  }

  show();
  return Object.assign(phone, {
    taps: 0,
    tap: action(touch.tap, { taps: 1 }),
    longPress: action(touch.longPress, { taps: 1 }),
    swipe: action(touch.swipe, { taps: 1 }),
    goBack: action(touch.goBack, { taps: 1 }),
    pullToRefresh: action(touch.pullToRefresh, { taps: 1 }),
    type: action(touch.type, { taps: 0 }),
    pick: action(touch.pick, { taps: 0 }),

    sees: (name) => elementsNamed(view.root, name).length > 0,
    texts: () => visibleTexts(view.root),
    title: () => headerTitle(view.root),

    see: (name) =>
      eventually(() => {
        const [element] = elementsNamed(view.root, name);
        if (!element) throw screenError(view.root, `"${name}" did not appear.`);
        checkNativeViews(view.root);
        return element;
      }),

    stopSeeing: (name) =>
      eventually(() => {
        if (phone.sees(name)) throw screenError(view.root, `"${name}" did not go.`);
      }),

    async restart() {
      view.unmount();
      await restartStore();
      show();
    }
  });
}

export function installApp(device) {
  return openApp(null, device);
}
