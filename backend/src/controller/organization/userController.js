import { membershipSchema } from "@fieldpace/rules/validation/organization";
import { Router } from "express";
import { issueResetCodeAsAdmin } from "../../service/accounts/resetCodeService.js";
import { parseInput } from "../../service/errors.js";
import { editMembership, listMembers } from "../../service/organization/membershipService.js";
import { keyOf, pathId } from "../requestParts.js";
import { pageOfList } from "./listRequests.js";

export default function userController(context) {
  const router = Router();

  router.get("/users", async (req, res) => {
    res.json(pageOfList(req, await listMembers(context, req.user)));
  });

  router.patch("/users/:id", async (req, res) => {
    res.json(await editMembership(context, req.user, keyOf(req), pathId(req), parseInput(membershipSchema, req.body)));
  });

  router.post("/users/:id/reset-code", async (req, res) => {
    res.status(201).json(await issueResetCodeAsAdmin(context, req.user, keyOf(req), pathId(req)));
  });

  return router;
}
