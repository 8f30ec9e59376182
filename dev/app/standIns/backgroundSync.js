// A browser tab is never woken in the background.
export default {
  define() {},
  async enable() {},
  async disable() {}
};
