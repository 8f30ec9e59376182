export default function fakeBackgroundSync() {
  let task = null;
  return {
    isEnabled: false,

    define(sync) {
      task = sync;
    },

    async enable() {
      if (!task) throw new Error("The task must be defined before it is registered");
      this.isEnabled = true;
    },

    async disable() {
      this.isEnabled = false;
    },

    // The system wakes the app, and may suspend it again as soon as this resolves.
    async wake() {
      if (this.isEnabled) await task();
    }
  };
}
