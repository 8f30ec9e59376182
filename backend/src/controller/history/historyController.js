import { activityLogQuery, deletedRecordsQuery } from "@fieldpace/rules/validation/records";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { listActivityLog } from "../../service/history/activityLogService.js";
import { listDeletedRecords } from "../../service/history/deletedRecordService.js";

export default function historyController(context) {
  const router = Router();

  router.get("/activity-log", async (req, res) => {
    res.json(await listActivityLog(context, req.user, parseInput(activityLogQuery, req.query)));
  });

  router.get("/deleted-records", async (req, res) => {
    res.json(await listDeletedRecords(context, req.user, parseInput(deletedRecordsQuery, req.query)));
  });

  return router;
}
