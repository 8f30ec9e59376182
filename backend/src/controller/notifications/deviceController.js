import { deviceSchema, pushTokenSchema } from "@fieldpace/rules/validation/notifications";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { addDevice, removeDevice } from "../../service/notifications/deviceService.js";

export default function deviceController(context) {
  const router = Router();

  router.post("/devices", async (req, res) => {
    await addDevice(context, req.user, parseInput(deviceSchema, req.body));
    res.status(204).end();
  });

  router.delete("/devices/:pushToken", async (req, res) => {
    await removeDevice(context, req.user, parseInput(pushTokenSchema, req.params).pushToken);
    res.status(204).end();
  });

  return router;
}
