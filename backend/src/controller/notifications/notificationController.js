import { readMarksSchema } from "@fieldpace/rules/validation/notifications";
import { pageQuery } from "@fieldpace/rules/validation/records";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { listInbox, markAsRead } from "../../service/notifications/inboxService.js";

export default function notificationController(context) {
  const router = Router();

  router.get("/notifications", async (req, res) => {
    res.json(await listInbox(context, req.user, parseInput(pageQuery, req.query)));
  });

  router.post("/notifications/read", async (req, res) => {
    await markAsRead(context, req.user, parseInput(readMarksSchema, req.body).ids);
    res.status(204).end();
  });

  return router;
}
