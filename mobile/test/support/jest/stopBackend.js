const { once } = require("node:events");

module.exports = async function stopBackend() {
  const backend = globalThis.testBackend;
  if (!backend.connected) throw new Error("The backend stopped during the run: see its message above.");
  backend.disconnect();
  await once(backend, "exit");
};
