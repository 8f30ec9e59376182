import { createAppStore } from "../../src/store/createAppStore";
import { testDevice } from "../support/testDevice";

const never = () => new Promise(() => {});

// The device as one run of the app sees it. Once that run is killed, nothing that it tries has any effect.
function deviceDuring(life, device) {
  const { keyValue, secrets } = device;

  async function write(step) {
    if (life.writesLeft === 0) life.end();
    if (life.isOver) return never();
    life.writesLeft -= 1;
    return step();
  }

  // As on iOS, a batch is not atomic.
  async function writeEach(items, step) {
    for (const item of items) await write(() => step(item));
  }

  return {
    ...device,
    httpAdapter: (request) => (life.isOver ? never() : device.httpAdapter(request)),
    secrets: {
      get: secrets.get,
      set: (key, value) => write(() => secrets.set(key, value)),
      remove: (key) => write(() => secrets.remove(key))
    },
    keyValue: {
      ...keyValue,
      setItem: (key, value) => write(() => keyValue.setItem(key, value)),
      removeItem: (key) => write(() => keyValue.removeItem(key)),
      multiSet: (pairs) => writeEach(pairs, ([key, value]) => keyValue.setItem(key, value)),
      multiRemove: (keys) => writeEach(keys, keyValue.removeItem)
    }
  };
}

function startLife(apiUrl, device) {
  const life = { isOver: false, writesLeft: Infinity };
  life.ended = new Promise((resolve) => {
    life.end = () => {
      life.isOver = true;
      life.app.stop();
      resolve(null);
    };
  });
  life.app = createAppStore({ apiUrl, device: deviceDuring(life, device) });
  return life;
}

// A phone whose app can be killed between any two storage writes. It starts again when it is next used.
export function mortalPhone(apiUrl, person) {
  const device = testDevice();
  let life = startLife(apiUrl, device);

  // Gives what `work(store)` gives, or null if the app is killed first.
  function run(work) {
    if (life.isOver) life = startLife(apiUrl, device);
    const { app, ended } = life;
    return Promise.race([app.ready.then(() => work(app.store)), ended]);
  }

  return {
    person,
    device,
    run,
    kill: () => life.end(),
    killAfterWrites(count) {
      life.writesLeft = count;
    }
  };
}
