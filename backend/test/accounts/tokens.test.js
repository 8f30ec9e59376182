import assert from "node:assert/strict";
import { test } from "node:test";
import jwt from "jsonwebtoken";
import { authCalls } from "../support/authCalls.js";
import { api, clock, newFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";

const { signIn, refresh, signOut, readMe } = authCalls(api);
const { agent } = await newFirm();

// A sign-in whose first refresh token has been replaced, because its successor has been used.
async function signInAndRotateTwice() {
  const first = await bodyOf(signIn(agent));
  const second = await bodyOf(refresh(first.refreshToken));
  return { first, latest: await bodyOf(refresh(second.refreshToken)) };
}

test("an access token lasts 15 minutes", async () => {
  const { accessToken } = await bodyOf(signIn(agent));
  clock.advance({ minutes: 14 });
  assert.equal((await readMe(accessToken)).status, 200);
  clock.advance({ minutes: 1 });
  const { status, body } = await readMe(accessToken);
  assert.deepEqual([status, body.code], [401, "tokenExpired"]);
});

test("an access token signed with another server's secret is refused", async () => {
  const { accessToken } = await bodyOf(signIn(agent));
  assert.equal((await readMe(jwt.sign(jwt.decode(accessToken), "another secret"))).status, 401);
});

test("refreshing gives a working access token and a new refresh token", async () => {
  const first = await bodyOf(signIn(agent));
  clock.advance({ minutes: 20 });
  const second = await bodyOf(refresh(first.refreshToken));
  assert.notEqual(second.refreshToken, first.refreshToken);
  assert.equal((await readMe(second.accessToken)).status, 200);
});

test("a refresh whose answer was lost can be sent again days later", async () => {
  const { refreshToken } = await bodyOf(signIn(agent));
  await refresh(refreshToken);
  clock.advance({ days: 3 });
  const retried = await bodyOf(refresh(refreshToken));
  assert.equal((await refresh(retried.refreshToken)).status, 200);
});

test("the answer that arrived stays good when a held-up copy of its request lands later", async () => {
  const { refreshToken } = await bodyOf(signIn(agent));
  const received = await bodyOf(refresh(refreshToken));
  await refresh(refreshToken);
  clock.advance({ minutes: 20 });
  assert.equal((await refresh(received.refreshToken)).status, 200);
});

test("a token that was only just replaced is refused, and the sign-in goes on", async () => {
  const { first, latest } = await signInAndRotateTwice();
  assert.equal((await refresh(first.refreshToken)).status, 401);
  assert.equal((await refresh(latest.refreshToken)).status, 200);
});

test("reusing a long-replaced token ends that sign-in", async () => {
  const { first, latest } = await signInAndRotateTwice();
  clock.advance({ minutes: 6 });
  assert.equal((await refresh(first.refreshToken)).status, 401);
  assert.equal((await refresh(latest.refreshToken)).status, 401);
  assert.equal((await readMe(latest.accessToken)).status, 401);
});

test("reusing a long-replaced token leaves the user's other phone signed in", async () => {
  const otherPhone = await bodyOf(signIn(agent));
  const { first } = await signInAndRotateTwice();
  clock.advance({ minutes: 6 });
  await refresh(first.refreshToken);
  assert.equal((await readMe(otherPhone.accessToken)).status, 200);
});

test("two copies of one token cannot both go on", async () => {
  const { refreshToken } = await bodyOf(signIn(agent));
  const original = await bodyOf(refresh(refreshToken));
  const copy = await bodyOf(refresh(refreshToken));
  await bodyOf(refresh(original.refreshToken));
  assert.equal((await refresh(copy.refreshToken)).status, 401);
});

test("a refresh token lasts 60 days from its own issue", async () => {
  const first = await bodyOf(signIn(agent));
  clock.advance({ days: 59 });
  const second = await bodyOf(refresh(first.refreshToken));
  clock.advance({ days: 59 });
  const third = await bodyOf(refresh(second.refreshToken));
  clock.advance({ days: 60 });
  assert.equal((await refresh(third.refreshToken)).body.code, "signInEnded");
});

test("signing out ends both tokens at once", async () => {
  const { accessToken, refreshToken } = await bodyOf(signIn(agent));
  assert.equal((await signOut(refreshToken)).status, 204);
  assert.equal((await readMe(accessToken)).status, 401);
  assert.equal((await refresh(refreshToken)).status, 401);
});

test("signing out twice is harmless", async () => {
  const { refreshToken } = await bodyOf(signIn(agent));
  await signOut(refreshToken);
  assert.equal((await signOut(refreshToken)).status, 204);
});
