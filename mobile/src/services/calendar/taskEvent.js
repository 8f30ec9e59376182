import { timeAfter } from "@fieldpace/rules/times";

const EXPLANATION = "Kept up to date by Fieldpace, which finds this event by the line below.";

// The tag in an event's notes. An event's own id differs from phone to phone, so this is all that phones share:
// whose task it is, which copy of the event this is, and when the task had last been edited.
const TAG = /fieldpace-task\/([\w-]{36})\/([\w-]{36})\/(\w+)\/(\d+)/;

export function belongsInCalendar(task) {
  return task.calendarSync && Boolean(task.dueAt) && task.status !== "cancelled";
}

// Null for an event that is not ours.
export function tagOf(event) {
  const match = TAG.exec(event.notes ?? "");
  return match && { taskId: match[1], ownerId: match[2], copyId: match[3], editedAt: Number(match[4]) };
}

// True when another phone wrote the event from an edit that has not reached this one yet.
export function isAheadOf(event, task) {
  return tagOf(event).editedAt > Date.parse(task.updatedAt);
}

// The task's notes stay out of the calendar. What the user typed into the event's own notes is kept.
export function eventFields(task, copyId, notesSoFar) {
  const tag = `fieldpace-task/${task.id}/${task.ownerId}/${copyId}/${Date.parse(task.updatedAt)}`;
  return {
    title: task.status === "done" ? `✓ ${task.title}` : task.title,
    startDate: task.dueAt,
    endDate: timeAfter(task.dueAt, { minutes: task.durationMin }),
    notes: notesSoFar?.replace(TAG, tag) ?? `${EXPLANATION}\n${tag}`
  };
}

export function hasFields(event, fields) {
  return (
    event.title === fields.title &&
    event.notes === fields.notes &&
    Date.parse(event.startDate) === Date.parse(fields.startDate) &&
    Date.parse(event.endDate) === Date.parse(fields.endDate)
  );
}
