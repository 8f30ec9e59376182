import * as z from "zod";
import { MAX_DURATION_MIN } from "../limits.js";
import { dayField, flagField, idField, notesField, requiredText, timeField } from "./fields.js";
import { listQuery, queryFlagField } from "./records.js";

export const TASK_STATUSES = ["open", "done", "cancelled"];
export const CALL_OUTCOMES = ["booked", "spoke", "leftMessage", "noAnswer"];

const DURATION_MESSAGE = "Choose a duration of up to 24 hours, in whole minutes";

export const TASK_DEFAULTS = {
  notes: "",
  goalId: null,
  pipelineItemId: null,
  activityTypeId: null,
  dueAt: null,
  durationMin: 30,
  status: "open",
  completedAt: null,
  completedOn: null,
  outcome: null,
  isTally: false,
  calendarSync: false
};

// Fields that only make sense together: an edit carries all of a group, and they win or lose a conflict as one.
export const TASK_FIELD_GROUPS = [["status", "completedAt", "completedOn", "outcome"]];

export const taskFields = z.object({
  ownerId: idField("Choose an owner"),
  title: requiredText("Enter a title"),
  notes: notesField,
  goalId: idField().nullable(),
  pipelineItemId: idField().nullable(),
  activityTypeId: idField().nullable(),
  dueAt: timeField.nullable(),
  durationMin: z.int(DURATION_MESSAGE).min(0, DURATION_MESSAGE).max(MAX_DURATION_MIN, DURATION_MESSAGE),
  status: z.enum(TASK_STATUSES, "Choose open, done or cancelled"),
  completedAt: timeField.nullable(),
  completedOn: dayField.nullable(),
  outcome: z.enum(CALL_OUTCOMES, "Choose how the call went").nullable(),
  isTally: flagField,
  calendarSync: flagField
});

export const taskChanges = taskFields.partial();

export const taskListQuery = listQuery.extend({
  status: taskFields.shape.status.optional(),
  dueFrom: timeField.optional(),
  dueBefore: timeField.optional(),
  undated: queryFlagField.optional(),
  completedFrom: dayField.optional(),
  completedTo: dayField.optional(),
  goalId: idField().optional(),
  pipelineItemId: idField().optional(),
  activityTypeId: idField().optional(),
  outcome: taskFields.shape.outcome.optional(),
  isTally: queryFlagField.optional(),
  order: z.enum(["due", "dueLatest", "completed"], "Give due, dueLatest or completed").default("due")
});
