import { createSecretKey } from "node:crypto";
import express from "express";
import * as z from "zod";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];
const SECRET_MESSAGE = "must be 32 characters or more; make one with: openssl rand -base64 48";

function wholeNumber(min, max) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

// Express has the last word on what names a proxy, and throws on anything else.
function isProxyRule(rule) {
  try {
    express().set("trust proxy", rule);
    return true;
  } catch {
    return false;
  }
}

const databaseVariables = z.object({
  DATABASE_URL: z
    .string("must be set, such as postgres://user:password@host:5432/fieldpace")
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
});

const serverVariables = databaseVariables.extend({
  TOKEN_SECRET: z.string(SECRET_MESSAGE).min(32, SECRET_MESSAGE),
  HOST: z.string().optional(),
  PORT: wholeNumber(0, 65535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : text))
    .refine(isProxyRule, "must be the number of proxies in front of the server, or their addresses or subnets")
    .default(0),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  DATABASE_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(60),
  BCRYPT_COST: wholeNumber(4, 16).default(12),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info")
});

function readVariables(schema, env) {
  // A line such as "PORT=" in an env file means that the variable is not set.
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== "")));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path[0]} ${message}`).join("\n"));
}

export function readDatabaseUrl(env) {
  return readVariables(databaseVariables, env).DATABASE_URL;
}

export function readSettings(env) {
  const variables = readVariables(serverVariables, env);
  return {
    databaseUrl: variables.DATABASE_URL,
    poolSize: variables.DATABASE_POOL_SIZE,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_SECONDS * 1000,
    host: variables.HOST,
    port: variables.PORT,
    // Given a string, jsonwebtoken would build this key again for every request.
    tokenKey: createSecretKey(variables.TOKEN_SECRET, "utf8"),
    trustProxy: variables.TRUST_PROXY,
    bcryptCost: variables.BCRYPT_COST,
    logLevel: variables.LOG_LEVEL
  };
}
