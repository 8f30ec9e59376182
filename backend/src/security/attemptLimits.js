import { RateLimiterPostgres } from "rate-limiter-flexible";
import { ApiError } from "../service/errors.js";
import { digest } from "./secrets.js";

const FAILURES_PER_ACCOUNT = 10;
const FAILURES_PER_ADDRESS = 200;
const FAILURE_WINDOW_MINUTES = 15;

// A refusal that someone could learn from by trying again and again: a wrong password, or a wrong code.
export class FailedAttempt extends ApiError {
  static inFields(status, code, fields) {
    return new FailedAttempt(status, code, Object.values(fields)[0], { fields });
  }
}

const limitersByDatabase = new WeakMap();

function makeLimiter(db, keyPrefix, points) {
  return new RateLimiterPostgres({
    storeClient: db,
    storeType: "knex",
    tableName: "failed_attempts",
    tableCreated: true,
    keyPrefix,
    points,
    duration: FAILURE_WINDOW_MINUTES * 60
  });
}

// Each limiter keeps a timer that sweeps its old rows, so they are made once.
function limitersOf(db) {
  if (!limitersByDatabase.has(db)) {
    limitersByDatabase.set(db, {
      byAccount: makeLimiter(db, "account", FAILURES_PER_ACCOUNT),
      byAddress: makeLimiter(db, "address", FAILURES_PER_ADDRESS)
    });
  }
  return limitersByDatabase.get(db);
}

function tooManyAttempts(limiter, { msBeforeNext }) {
  const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
  const message =
    `Too many failed attempts: the limit is ${limiter.points} in ${FAILURE_WINDOW_MINUTES} minutes. ` +
    `Try again in ${minutes} min.`;
  return new ApiError(429, "tooManyAttempts", message, { retryAfter: Math.ceil(msBeforeNext / 1000) });
}

async function requireAttemptsLeft(counters) {
  for (const { limiter, key } of counters) {
    const usage = await limiter.get(key);
    if (usage?.remainingPoints === 0) throw tooManyAttempts(limiter, usage);
  }
}

async function countFailure(counters) {
  for (const { limiter, key } of counters) {
    const usage = await limiter.penalty(key);
    if (usage.consumedPoints > limiter.points) throw tooManyAttempts(limiter, usage);
  }
}

/**
 * Runs `verify`, which must change nothing, unless this address has failed too often. Only failures count, since a
 * whole office signs in from one address. An account's passwords and codes (`guessed`) are counted apart, so that
 * someone who has run out of tries at a forgotten password can still use a reset code.
 */
export async function limitAttempts({ db }, { address, email, guessed }, verify) {
  const { byAccount, byAddress } = limitersOf(db);
  const counters = [
    { limiter: byAccount, key: digest(`${address} ${email} ${guessed}`) },
    { limiter: byAddress, key: digest(String(address)) }
  ];

  await requireAttemptsLeft(counters);
  const result = await verify().catch(async (error) => {
    if (error instanceof FailedAttempt) await countFailure(counters);
    throw error;
  });
  // Guesses sent together all pass the first check, so a right one is held to the limit again.
  await requireAttemptsLeft(counters);
  return result;
}
