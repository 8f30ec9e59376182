import { Router } from "express";
import { listProspects } from "../../service/pipeline/pipelineListService.js";
import { prospectResource } from "../../service/pipeline/prospectResource.js";
import recordController from "../records/recordController.js";

export default function prospectController(context) {
  const router = Router();

  router.get("/pipeline-items", async (req, res) => {
    res.json(await listProspects(context, req.user, req.query));
  });

  router.use(recordController(context, prospectResource));

  return router;
}
