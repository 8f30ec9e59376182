import { pipeline } from "node:stream/promises";
import { exportQuery } from "@fieldpace/rules/validation/transfer";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { startExport } from "../../service/transfer/exportService.js";

export default function exportController(context) {
  const router = Router();

  router.get("/exports/:name", async (req, res) => {
    const chunks = await startExport(context, req.user, req.params.name, parseInput(exportQuery, req.query));
    try {
      await pipeline(chunks, res.attachment(`${req.params.name}.csv`));
    } catch (error) {
      const hasPhoneHungUp = error.code === "ERR_STREAM_PREMATURE_CLOSE";
      if (!hasPhoneHungUp) throw error;
    }
  });

  return router;
}
