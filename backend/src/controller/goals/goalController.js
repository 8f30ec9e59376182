import { dayTotalsQuery, goalListQuery } from "@fieldpace/rules/validation/goal";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { listGoals, readDayTotals } from "../../service/goals/goalReadService.js";
import { goalResource } from "../../service/goals/goalResource.js";
import recordController from "../records/recordController.js";
import { pathId } from "../requestParts.js";

export default function goalController(context) {
  const router = Router();

  router.get("/goals", async (req, res) => {
    res.json(await listGoals(context, req.user, parseInput(goalListQuery, req.query)));
  });

  router.get("/users/:id/day-totals", async (req, res) => {
    res.json(await readDayTotals(context, req.user, pathId(req), parseInput(dayTotalsQuery, req.query)));
  });

  return router.use(recordController(context, goalResource));
}
