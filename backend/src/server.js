import { once } from "node:events";
import { createServer } from "node:http";
import { createApi } from "./app.js";

// Longer than the 60 s for which proxies commonly reuse a connection, and than the phones' 30 s between pulls.
const KEEP_ALIVE_MS = 65_000;
const SHUTDOWN_GRACE_MS = 8000;

export async function startServer(context, app = createApi(context)) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  await once(server.listen(context.settings.port, context.settings.host), "listening");

  // Takes no new requests, and lets those under way finish.
  async function stop() {
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await once(server.close(), "close");
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { port: server.address().port, stop };
}
