import assert from "node:assert/strict";
import { test } from "node:test";
import { withDatabase } from "../../src/config/database.js";
import { urlOfDatabase } from "../support/scratchDatabase.js";

function readBack(time, sessionZone) {
  return withDatabase(urlOfDatabase("postgres"), (db) =>
    db.transaction(async (trx) => {
      await trx.raw("select set_config('timezone', ?, true)", [sessionZone]);
      const { rows } = await trx.raw("select ?::timestamptz as time", [time]);
      return rows[0].time;
    })
  );
}

test("a time reads as JavaScript writes it, however many decimals PostgreSQL gives", async () => {
  for (const decimals of ["", ".5", ".05", ".123", ".123456"]) {
    const time = `2027-01-07T09:05:00${decimals}Z`;

    assert.equal(await readBack(time, "UTC"), new Date(time).toISOString());
  }
});

test("a time reads in UTC over a connection that is set to another zone", async () => {
  assert.equal(await readBack("2027-01-07T21:05:00.250Z", "Asia/Kolkata"), "2027-01-07T21:05:00.250Z");
});
