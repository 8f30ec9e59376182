import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { test } from "node:test";
import { isDatabaseOutage, openDatabase } from "../../src/config/database.js";
import { writeInOrganization } from "../../src/repository/orgWrite.js";
import { makeFirm } from "../support/firm.js";
import { startTestApi } from "../support/testApi.js";

// Passes connections on to the database. `fallSilent` stops passing on those that are open, and closes neither end.
async function startRelay(t, databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  const relay = createServer((client) => {
    const database = connect(port || 5432, hostname);
    sockets.push(...[client, database].map((socket) => socket.on("error", () => socket.destroy())));
    client.pipe(database).pipe(client);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  t.after(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    fallSilent: () => sockets.forEach((socket) => socket.unpipe())
  };
}

test("a connection that falls silent in mid-write does not hold up the next write", { timeout: 120_000 }, async (t) => {
  const api = await startTestApi();
  t.after(api.stop);
  const { organization } = await makeFirm(api.url);
  const relay = await startRelay(t, api.database.url);
  const db = openDatabase({ databaseUrl: relay.url, poolSize: 2, databaseTimeoutMs: 2000 });
  t.after(() => db.destroy());

  const silenced = writeInOrganization(db, organization.id, async () => relay.fallSilent());

  await assert.rejects(silenced, isDatabaseOutage);
  assert.equal(await writeInOrganization(db, organization.id, async () => "saved"), "saved");
});
