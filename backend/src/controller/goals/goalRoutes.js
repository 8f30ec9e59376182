import { Router } from "express";
import { listGoals, readDayTotals } from "../../service/goals/goalReadService.js";
import { goalResource } from "../../service/goals/goalResource.js";
import recordController from "../records/recordController.js";

export default function goalRoutes(context) {
  const router = Router();

  router.get("/goals", async (req, res) => {
    res.json(await listGoals(context, req.user, req.query));
  });

  router.get("/users/:id/day-totals", async (req, res) => {
    res.json(await readDayTotals(context, req.user, { ...req.query, id: req.params.id }));
  });

  return router.use(recordController(context, goalResource));
}
