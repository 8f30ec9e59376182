import { activityTypeSchema } from "@fieldpace/rules/validation/organization";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import {
  addActivityType,
  editActivityType,
  listActivityTypes
} from "../../service/organization/activityTypeService.js";
import { keyOf, pathId } from "../requestParts.js";
import { pageOfList, parseNewEntry } from "./listRequests.js";

const changesSchema = activityTypeSchema.partial();

export default function activityTypeController(context) {
  const router = Router();

  router.get("/activity-types", async (req, res) => {
    res.json(pageOfList(req, await listActivityTypes(context, req.user)));
  });

  router.post("/activity-types", async (req, res) => {
    res.status(201).json(await addActivityType(context, req.user, keyOf(req), parseNewEntry(activityTypeSchema, req)));
  });

  router.patch("/activity-types/:id", async (req, res) => {
    res.json(await editActivityType(context, req.user, keyOf(req), pathId(req), parseInput(changesSchema, req.body)));
  });

  return router;
}
