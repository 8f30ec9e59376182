import { passwordChangeSchema, profileSchema } from "@fieldpace/rules/validation/account";
import { Router } from "express";
import { changePassword } from "../../service/accounts/passwordService.js";
import { editProfile, readProfile } from "../../service/accounts/profileService.js";
import { parseInput } from "../../service/errors.js";
import { keyOf } from "../requestParts.js";

export default function meController(context) {
  const router = Router();

  router.get("/me", async (req, res) => {
    res.json(await readProfile(context, req.user));
  });

  router.patch("/me", async (req, res) => {
    res.json(await editProfile(context, req.user, keyOf(req), parseInput(profileSchema, req.body)));
  });

  router.post("/me/password", async (req, res) => {
    await changePassword(context, req.user, req.ip, keyOf(req), parseInput(passwordChangeSchema, req.body));
    res.status(204).end();
  });

  return router;
}
