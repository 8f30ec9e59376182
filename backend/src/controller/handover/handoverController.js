import { handoverFields } from "@fieldpace/rules/validation/records";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { handOver, previewHandover } from "../../service/handover/handoverService.js";
import { keyOf, pathId } from "../requestParts.js";

export default function handoverController(context) {
  const router = Router();

  router.get("/users/:id/handover", async (req, res) => {
    res.json(await previewHandover(context, req.user, pathId(req)));
  });

  router.post("/users/:id/handover", async (req, res) => {
    res.json(await handOver(context, req.user, keyOf(req), pathId(req), parseInput(handoverFields, req.body)));
  });

  return router;
}
