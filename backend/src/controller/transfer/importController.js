import { MAX_IMPORT_MEGABYTES } from "@fieldpace/rules/limits";
import { pageQuery } from "@fieldpace/rules/validation/records";
import { importQuery } from "@fieldpace/rules/validation/transfer";
import { raw, Router } from "express";
import { parseInput } from "../../service/errors.js";
import { importProspects, previewImport } from "../../service/transfer/importService.js";
import { listImports, undoImport } from "../../service/transfer/pastImportService.js";
import { unreadableFile } from "../../service/transfer/refusals.js";
import { editKeyOf, keyOf, pathId } from "../requestParts.js";

function fileOf({ body: bytes = Buffer.alloc(0), query }) {
  if (!Buffer.isBuffer(bytes)) throw unreadableFile("Send the file's bytes as application/octet-stream");
  if (bytes.length === 0) throw unreadableFile("This file is empty.");
  return { bytes, choices: parseInput(importQuery, query) };
}

export default function importController(context) {
  const router = Router();
  const fileBody = raw({ type: () => true, limit: `${MAX_IMPORT_MEGABYTES}mb` });

  router.post("/imports/preview", fileBody, async (req, res) => {
    res.json(await previewImport(context, req.user, fileOf(req)));
  });

  router.post("/imports", fileBody, async (req, res) => {
    res.status(201).json(await importProspects(context, req.user, editKeyOf(req), fileOf(req)));
  });

  router.get("/imports", async (req, res) => {
    res.json(await listImports(context, req.user, parseInput(pageQuery, req.query)));
  });

  router.delete("/imports/:id", async (req, res) => {
    await undoImport(context, req.user, keyOf(req), pathId(req));
    res.status(204).end();
  });

  return router;
}
