import { createAppStore } from "../../src/store/createAppStore";
import { signIn } from "../../src/store/session/sessionThunks";
import { syncNow } from "../../src/store/sync/syncThunks";
import { apiUrl } from "./newFirm";
import { testDevice } from "./testDevice";

const runningApps = new Set();

async function stopApp(app) {
  runningApps.delete(app);
  await app.stop();
}

afterEach(() => Promise.all([...runningApps].map(stopApp)));

// A phone that runs the app which `create({ apiUrl, device })` makes, signed in if a person is given.
export async function startPhone(create, person, device) {
  let app;

  async function launch() {
    app = create({ apiUrl, device });
    runningApps.add(app);
    await app.ready;
  }

  const phone = {
    device,
    get app() {
      return app;
    },
    get store() {
      return app.store;
    },
    dispatch: (action) => app.store.dispatch(action),
    select: (selector, ...args) => selector(app.store.getState(), ...args),
    goOffline: () => device.network.setConnected(false),
    goOnline: () => device.network.setConnected(true),
    leave: () => device.lifecycle.setForeground(false),
    comeBack: () => device.lifecycle.setForeground(true),

    async synced() {
      await app.settled();
      await phone.dispatch(syncNow());
      await app.settled();
    },

    async restart() {
      await stopApp(app);
      await launch();
    }
  };

  await launch();
  if (person) {
    await phone.dispatch(signIn({ email: person.email, password: person.password }));
    await phone.synced();
  }
  return phone;
}

// The app's store, queue and storage, with no screens.
export function openStore(person, device = testDevice()) {
  return startPhone(createAppStore, person, device);
}
