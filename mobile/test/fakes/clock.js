// Runs with the server's clock until a test moves it.
export default function fakeClock() {
  let aheadMs = 0;
  return {
    zone: process.env.TZ,
    now: () => Date.now() + aheadMs,

    set(time) {
      aheadMs = new Date(time) - Date.now();
    },

    advance(ms) {
      aheadMs += ms;
    }
  };
}
