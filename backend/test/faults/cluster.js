import { makeFirm } from "../support/firm.js";
import { createScratchDatabase } from "../support/scratchDatabase.js";
import { sendRequest } from "../support/sendRequest.js";
import { startServerProcess } from "../support/serverProcess.js";
import { TEST_ENV } from "../support/testApi.js";

// Server processes that share a new database, with a firm in it. Requests go to each server in turn.
export async function startCluster(t, serverCount) {
  const database = await createScratchDatabase();
  const startServer = () => startServerProcess({ ...TEST_ENV, DATABASE_URL: database.url });
  // Promises, so that a request waits for a server that is starting again.
  const servers = Array.from({ length: serverCount }, startServer);
  let requestCount = 0;
  const kill = async (server) => (await server).kill("SIGKILL");

  t.after(async () => {
    await Promise.allSettled(servers.map(kill));
    await database.drop();
  });

  return {
    database,
    firm: await makeFirm((await servers[0]).url),

    async send(person, method, path, options) {
      const { url } = await servers[requestCount++ % serverCount];
      return sendRequest(url, method, path, { ...options, token: person.accessToken });
    },

    async killAndRestart(index) {
      servers[index] = kill(servers[index]).then(startServer);
      await servers[index];
    }
  };
}
