import {
  foundingSchema,
  joiningSchema,
  refreshSchema,
  resetCodeSchema,
  signInSchema
} from "@fieldpace/rules/validation/account";
import { Router } from "express";
import { signInWithPassword } from "../../service/accounts/passwordService.js";
import { signInWithResetCode } from "../../service/accounts/resetCodeService.js";
import { signUp } from "../../service/accounts/signUpService.js";
import { closeSignIn, rotateTokens } from "../../service/accounts/tokenService.js";
import { invalid, parseInput } from "../../service/errors.js";
import { keyOf } from "../requestParts.js";

function parseSignUp(body = {}) {
  if (body.inviteCode && body.organizationName) {
    throw invalid({ inviteCode: "Give an invite code or an organization's name, not both" });
  }
  return parseInput(body.inviteCode ? joiningSchema : foundingSchema, body);
}

// With /health, these are the only routes that need no access token.
export default function authController(context) {
  const router = Router();

  router.post("/auth/signup", async (req, res) => {
    res.status(201).json(await signUp(context, req.ip, keyOf(req), parseSignUp(req.body)));
  });

  router.post("/auth/login", async (req, res) => {
    res.json(await signInWithPassword(context, req.ip, parseInput(signInSchema, req.body)));
  });

  router.post("/auth/reset-password", async (req, res) => {
    res.json(await signInWithResetCode(context, req.ip, keyOf(req), parseInput(resetCodeSchema, req.body)));
  });

  router.post("/auth/refresh", async (req, res) => {
    res.json(await rotateTokens(context, parseInput(refreshSchema, req.body).refreshToken));
  });

  router.post("/auth/logout", async (req, res) => {
    await closeSignIn(context, parseInput(refreshSchema, req.body).refreshToken);
    res.status(204).end();
  });

  return router;
}
