import { MAX_IMPORT_MEGABYTES } from "@fieldpace/rules/limits";
import { raw, Router } from "express";
import { importProspects, previewImport } from "../../service/transfer/importService.js";
import { listImports, undoImport } from "../../service/transfer/pastImportService.js";

export default function importController(context) {
  const router = Router();
  const fileBody = raw({ type: () => true, limit: `${MAX_IMPORT_MEGABYTES}mb` });

  router.post("/imports/preview", fileBody, async (req, res) => {
    res.json(await previewImport(context, req.user, { bytes: req.body, query: req.query }));
  });

  router.post("/imports", fileBody, async (req, res) => {
    const file = { bytes: req.body, query: req.query, editKey: req.get("Idempotency-Key") };
    res.status(201).json(await importProspects(context, req.user, file));
  });

  router.get("/imports", async (req, res) => {
    res.json(await listImports(context, req.user, req.query));
  });

  router.delete("/imports/:id", async (req, res) => {
    await undoImport(context, req.user, { id: req.params.id, editKey: req.get("Idempotency-Key") });
    res.status(204).end();
  });

  return router;
}
