import { Router } from "express";
import { pullChanges } from "../../service/records/syncService.js";

export default function syncController(context) {
  return Router().get("/sync", async (req, res) => {
    res.type("json").send(await pullChanges(context, req.user, req.query));
  });
}
