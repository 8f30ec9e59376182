import { joiningSchema } from "@fieldpace/rules/validation/account";
import { inviteSchema } from "@fieldpace/rules/validation/organization";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { addInvite, listInvites, revokeInvite } from "../../service/organization/inviteService.js";
import { keyOf } from "../requestParts.js";
import { pageOfList, parseNewEntry } from "./listRequests.js";

const pathSchema = joiningSchema.pick({ inviteCode: true });

export default function inviteController(context) {
  const router = Router();

  router.get("/invites", async (req, res) => {
    res.json(pageOfList(req, await listInvites(context, req.user)));
  });

  router.post("/invites", async (req, res) => {
    res.status(201).json(await addInvite(context, req.user, keyOf(req), parseNewEntry(inviteSchema, req)));
  });

  router.delete("/invites/:inviteCode", async (req, res) => {
    await revokeInvite(context, req.user, keyOf(req), parseInput(pathSchema, req.params).inviteCode);
    res.status(204).end();
  });

  return router;
}
