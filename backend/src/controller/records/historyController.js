import { Router } from "express";
import { listActivityLog } from "../../service/history/activityLogService.js";
import { listDeletedRecords } from "../../service/history/deletedRecordService.js";

export default function historyController(context) {
  const router = Router();

  router.get("/activity-log", async (req, res) => {
    res.json(await listActivityLog(context, req.user, req.query));
  });

  router.get("/deleted-records", async (req, res) => {
    res.json(await listDeletedRecords(context, req.user, req.query));
  });

  return router;
}
