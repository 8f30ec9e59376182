import { Router } from "express";
import { listSales } from "../../service/pipeline/pipelineListService.js";
import { productionResource } from "../../service/pipeline/productionResource.js";
import recordController from "../records/recordController.js";

export default function productionController(context) {
  const router = Router();

  router.get("/production", async (req, res) => {
    res.json(await listSales(context, req.user, req.query));
  });

  router.use(recordController(context, productionResource));

  return router;
}
