import { productionListQuery } from "@fieldpace/rules/validation/pipeline";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { listSales } from "../../service/pipeline/pipelineListService.js";
import { productionResource } from "../../service/pipeline/productionResource.js";
import recordController from "../records/recordController.js";

export default function productionController(context) {
  const router = Router();

  router.get("/production", async (req, res) => {
    res.json(await listSales(context, req.user, parseInput(productionListQuery, req.query)));
  });

  return router.use(recordController(context, productionResource));
}
