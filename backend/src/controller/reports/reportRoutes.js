import { Router } from "express";
import { readOneOnOne } from "../../service/reports/oneOnOneService.js";
import { readReport, readTeamOverview } from "../../service/reports/reportService.js";

export default function reportRoutes(context) {
  const router = Router();

  router.get("/reports", async (req, res) => {
    res.json(await readReport(context, req.user, req.query));
  });

  router.get("/team-overview", async (req, res) => {
    res.json(await readTeamOverview(context, req.user, req.query));
  });

  router.get("/users/:userId/one-on-one", async (req, res) => {
    res.json(await readOneOnOne(context, req.user, req.params));
  });

  return router;
}
