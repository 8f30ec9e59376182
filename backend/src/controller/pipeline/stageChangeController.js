import { Router } from "express";
import { listStageChanges } from "../../service/pipeline/pipelineListService.js";

export default function stageChangeController(context) {
  const router = Router();

  router.get("/stage-changes", async (req, res) => {
    res.json(await listStageChanges(context, req.user, req.query));
  });

  return router;
}
