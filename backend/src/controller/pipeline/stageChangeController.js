import { stageChangeListQuery } from "@fieldpace/rules/validation/pipeline";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { listStageChanges } from "../../service/pipeline/pipelineListService.js";

export default function stageChangeController(context) {
  const router = Router();

  router.get("/stage-changes", async (req, res) => {
    res.json(await listStageChanges(context, req.user, parseInput(stageChangeListQuery, req.query)));
  });

  return router;
}
