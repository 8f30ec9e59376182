import { reportQuery, teamOverviewQuery } from "@fieldpace/rules/validation/report";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { readOneOnOne } from "../../service/reports/oneOnOneService.js";
import { readReport, readTeamOverview } from "../../service/reports/reportService.js";
import { pathId } from "../requestParts.js";

export default function reportController(context) {
  const router = Router();

  router.get("/reports", async (req, res) => {
    res.json(await readReport(context, req.user, parseInput(reportQuery, req.query)));
  });

  router.get("/team-overview", async (req, res) => {
    res.json(await readTeamOverview(context, req.user, parseInput(teamOverviewQuery, req.query)));
  });

  router.get("/users/:id/one-on-one", async (req, res) => {
    res.json(await readOneOnOne(context, req.user, pathId(req)));
  });

  return router;
}
