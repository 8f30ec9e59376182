import { syncQuery } from "@fieldpace/rules/validation/records";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { pullChanges } from "../../service/records/syncService.js";

export default function syncController(context) {
  return Router().get("/sync", async (req, res) => {
    res.type("json").send(await pullChanges(context, req.user, parseInput(syncQuery, req.query)));
  });
}
