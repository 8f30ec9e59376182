import { COLLECTION_PATHS } from "@fieldpace/rules/collections";
import { editEnvelope } from "@fieldpace/rules/validation/records";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { createRecord, deleteRecord, editRecord, readRecord, restoreRecord } from "../../service/records/editRecord.js";
import { pathId } from "../requestParts.js";

function envelopeOf(req) {
  return parseInput(editEnvelope, {
    id: req.params.id ?? req.body?.id,
    updatedAt: req.body?.updatedAt ?? req.query.updatedAt,
    editKey: req.get("Idempotency-Key")
  });
}

function editOf(req, resource) {
  return { changes: parseInput(resource.changesSchema(req.user.currency), req.body), ...envelopeOf(req) };
}

// The routes of a single record, which tasks, goals, prospects and production share.
export default function recordController(context, resource) {
  const router = Router();
  const path = COLLECTION_PATHS[resource.collection];

  router.get(`${path}/:id`, async (req, res) => {
    res.json(await readRecord(context, req.user, resource, pathId(req)));
  });

  router.post(path, async (req, res) => {
    const { record, isNew } = await createRecord(context, req.user, resource, editOf(req, resource));
    res.status(isNew ? 201 : 200).json(record);
  });

  router.patch(`${path}/:id`, async (req, res) => {
    const { record } = await editRecord(context, req.user, resource, editOf(req, resource));
    res.json(record);
  });

  router.delete(`${path}/:id`, async (req, res) => {
    await deleteRecord(context, req.user, resource, envelopeOf(req));
    res.status(204).end();
  });

  router.post(`${path}/:id/restore`, async (req, res) => {
    const { record } = await restoreRecord(context, req.user, resource, envelopeOf(req));
    res.json(record);
  });

  return router;
}
