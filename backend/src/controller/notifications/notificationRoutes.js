import { Router } from "express";
import { deviceSchema, pushTokenSchema, readMarksSchema } from "@fieldpace/rules/validation/notifications";
import { pageQuery } from "@fieldpace/rules/validation/records";
import { parseInput } from "../../service/errors.js";
import { addDevice, removeDevice } from "../../service/notifications/deviceService.js";
import { listInbox, markAsRead } from "../../service/notifications/inboxService.js";

export default function notificationRoutes(context) {
  const router = Router();

  router.post("/devices", async (req, res) => {
    await addDevice(context, req.user, parseInput(deviceSchema, req.body));
    res.status(204).end();
  });

  router.delete("/devices/:pushToken", async (req, res) => {
    await removeDevice(context, req.user, parseInput(pushTokenSchema, req.params).pushToken);
    res.status(204).end();
  });

  router.get("/notifications", async (req, res) => {
    res.json(await listInbox(context, req.user, parseInput(pageQuery, req.query)));
  });

  router.post("/notifications/read", async (req, res) => {
    await markAsRead(context, req.user, parseInput(readMarksSchema, req.body).ids);
    res.status(204).end();
  });

  return router;
}
