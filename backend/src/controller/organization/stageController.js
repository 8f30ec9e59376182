import { stageSchema } from "@fieldpace/rules/validation/organization";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { addStage, editStage, listStages } from "../../service/organization/stageService.js";
import { keyOf, pathId } from "../requestParts.js";
import { pageOfList, parseNewEntry } from "./listRequests.js";

const changesSchema = stageSchema.partial();

export default function stageController(context) {
  const router = Router();

  router.get("/stages", async (req, res) => {
    res.json(pageOfList(req, await listStages(context, req.user)));
  });

  router.post("/stages", async (req, res) => {
    res.status(201).json(await addStage(context, req.user, keyOf(req), parseNewEntry(stageSchema, req)));
  });

  router.patch("/stages/:id", async (req, res) => {
    res.json(await editStage(context, req.user, keyOf(req), pathId(req), parseInput(changesSchema, req.body)));
  });

  return router;
}
