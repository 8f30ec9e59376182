// Puts `Date` on the run's clock (see startBackend.js). Jest's fake timers would stop it, or drift from the backend's.
const RealDate = Date;
const now = () => RealDate.now() + Number(process.env.TEST_CLOCK_SHIFT_MS);

globalThis.Date = new Proxy(RealDate, {
  construct: (target, values, subclass) => Reflect.construct(target, values.length > 0 ? values : [now()], subclass),
  get: (target, name) => (name === "now" ? now : target[name])
});
