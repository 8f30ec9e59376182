import { Router } from "express";
import { handOver, previewHandover } from "../../service/handover/handoverService.js";

export default function handoverController(context) {
  const router = Router();

  router.get("/users/:id/handover", async (req, res) => {
    res.json(await previewHandover(context, req.user, req.params.id));
  });

  router.post("/users/:id/handover", async (req, res) => {
    const request = { id: req.params.id, editKey: req.get("Idempotency-Key"), choices: req.body };
    res.json(await handOver(context, req.user, request));
  });

  return router;
}
