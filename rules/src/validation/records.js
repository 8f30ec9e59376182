import * as z from "zod";
import { EDITABLE_COLLECTIONS } from "../collections.js";
import { MAX_PAGE_ROWS, MAX_SYNC_ROWS } from "../limits.js";
import { numberText } from "../money.js";
import { idField, timeField } from "./fields.js";

export const AFTER_MESSAGE = "Give the next value of the page before";

const DEFAULT_PAGE_ROWS = 100;
const SCOPE = /^(me|team|(user|team):[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const SCOPE_MESSAGE = "Give me, team, user:ID or team:ID";

function limitField(max) {
  const message = `Ask for between 1 and ${numberText(max)} rows`;
  return z.coerce.number(message).int(message).min(1, message).max(max, message);
}

export const scopeField = z.string(SCOPE_MESSAGE).toLowerCase().regex(SCOPE, SCOPE_MESSAGE);

export const queryFlagField = z.stringbool("Give true or false");

export const idParams = z.object({ id: idField() });

export const pageQuery = z.object({
  limit: limitField(MAX_PAGE_ROWS).default(DEFAULT_PAGE_ROWS),
  after: z.string(AFTER_MESSAGE).optional()
});

export const listQuery = pageQuery.extend({ ownerId: idField().optional(), scope: scopeField.optional() });

export const syncQuery = z.object({
  since: z.string("Give the cursor of the last pull").optional(),
  limit: limitField(MAX_SYNC_ROWS).default(MAX_SYNC_ROWS)
});

const collectionField = z.enum(EDITABLE_COLLECTIONS, "Give tasks, goals, pipelineItems or production");

export const activityLogQuery = pageQuery.extend({
  recordId: idField().optional(),
  collection: collectionField.optional()
});

export const deletedRecordsQuery = listQuery.extend({ collection: collectionField.optional() });

// What comes with an edit besides its changes.
export const editEnvelope = z.object({
  id: idField().optional(),
  updatedAt: timeField.optional(),
  editKey: idField("Give a UUID as the Idempotency-Key").optional()
});

export const handoverFields = z.object({
  newOwnerId: idField("Choose who takes over"),
  goals: z.enum(["move", "archive"], "Choose whether goals move or are archived")
});
