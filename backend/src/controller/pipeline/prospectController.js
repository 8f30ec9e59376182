import { prospectListQuery } from "@fieldpace/rules/validation/pipeline";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { listProspects } from "../../service/pipeline/pipelineListService.js";
import { prospectResource } from "../../service/pipeline/prospectResource.js";
import recordController from "../records/recordController.js";

export default function prospectController(context) {
  const router = Router();

  router.get("/pipeline-items", async (req, res) => {
    res.json(await listProspects(context, req.user, parseInput(prospectListQuery, req.query)));
  });

  return router.use(recordController(context, prospectResource));
}
