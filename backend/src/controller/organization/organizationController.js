import { organizationSchema } from "@fieldpace/rules/validation/organization";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { editOrganization, readOrganization } from "../../service/organization/organizationService.js";
import { keyOf } from "../requestParts.js";

export default function organizationController(context) {
  const router = Router();

  router.get("/organization", async (req, res) => {
    res.json(await readOrganization(context, req.user));
  });

  router.patch("/organization", async (req, res) => {
    res.json(await editOrganization(context, req.user, keyOf(req), parseInput(organizationSchema, req.body)));
  });

  return router;
}
