import { comparePlain } from "@fieldpace/rules/order";
import { eventFinder } from "./findEvents";
import { eventFields, hasFields, isAheadOf, tagOf } from "./taskEvent";

// Each run looks at every task, and tasks are never changed in place.
const versionByTask = new WeakMap();

// An offline edit that arrives late changes a task without moving its updatedAt, so that alone would not do.
function versionOf(task) {
  if (!versionByTask.has(task)) {
    versionByTask.set(task, [task.updatedAt, task.status, task.dueAt, task.durationMin, task.title].join("|"));
  }
  return versionByTask.get(task);
}

// Every phone must pick the same copy to keep, or each would delete the other's.
function newestFirst(events) {
  return [...events].sort((first, second) => comparePlain(tagOf(second).copyId, tagOf(first).copyId));
}

async function eventsOf(run, task) {
  const linked = await run.finder.linked(run.links.get(task.id));
  if (linked && !run.isThorough) return [linked];

  const others = (await run.finder.search(task)).filter(({ id }) => id !== linked?.id);
  return newestFirst(linked ? [linked, ...others] : others);
}

async function deleteEvents({ device }, events) {
  for (const { id } of events) await device.calendar.deleteEvent(id);
}

// Android cannot move an event between calendars, so a move makes a new one from the `original`.
function createEvent({ device, calendarId }, task, original) {
  const copyId = `${device.now()}${device.newId().slice(0, 8)}`;
  const usersOwn = original && { location: original.location ?? "", alarms: original.alarms ?? [] };
  return device.calendar.createEvent(calendarId, { ...usersOwn, ...eventFields(task, copyId, original?.notes) });
}

async function updateEvent(run, task, event) {
  const link = run.links.get(task.id);
  const wasEdited = link && link.version !== versionOf(task);
  if (isAheadOf(event, task) && !wasEdited) return;

  const fields = eventFields(task, tagOf(event).copyId, event.notes);
  if (!hasFields(event, fields)) await run.device.calendar.updateEvent(event, fields);
}

// Leaves the task with exactly one event.
async function placeEvent(run, task) {
  const { calendarId } = run;
  const link = run.links.get(task.id);
  const events = await eventsOf(run, task);
  // Events move only when this phone's choice changes. Two phones with different choices would pass them to and fro.
  const isMoving = link && link.calendarId !== calendarId;
  const kept = isMoving ? events.find((event) => event.calendarId === calendarId) : events[0];

  if (kept) await updateEvent(run, task, kept);
  const eventId = kept?.id ?? (await createEvent(run, task, events[0]));
  const extras = events.filter((event) => event !== kept);
  await deleteEvents(run, extras);

  const lastSyncedAt = new Date(run.device.now()).toISOString();
  await run.linkStorage.save({ taskId: task.id, calendarId, eventId, lastSyncedAt, version: versionOf(task) });
}

async function withdrawEvent(run, taskId) {
  await deleteEvents(run, await eventsOf(run, { id: taskId }));
  await run.linkStorage.remove(taskId);
}

// These events have no link here. They are left over, unless another phone knows something that this one does not.
async function removeIfLeftOver(run, taskId, events) {
  const task = run.findTask(taskId);
  const isUpcoming = events.some((event) => Date.parse(event.endDate) > run.device.now());
  const isLeftOver = task
    ? !events.some((event) => isAheadOf(event, task))
    : isUpcoming && (await run.isTaskGone(taskId));
  if (isLeftOver) await deleteEvents(run, events);
}

/**
 * Brings the phone's calendars in line with `tasks`, which are all of the user's tasks that belong there.
 * A run that `isThorough` also looks for doubled and left-over events.
 *
 * `findTask(id)` gives any task of the user's on this phone. For a task that is not here, `isTaskGone(id)` resolves
 * true only when it is known to be deleted or someone else's. The run ends early once `isStopped()`.
 */
export async function syncCalendar(request) {
  const { device, ownerId, calendars, calendarId, tasks, linkStorage, isThorough, isStopped } = request;
  const links = await linkStorage.load();
  const run = { ...request, links, finder: eventFinder(device, ownerId, calendars) };
  const found = isThorough ? await run.finder.all() : new Map();

  function needsWork(task) {
    const link = links.get(task.id);
    return link?.version !== versionOf(task) || link.calendarId !== calendarId || found.get(task.id)?.length > 1;
  }

  const taskIds = new Set(tasks.map(({ id }) => id));
  const latestFirst = tasks.filter(needsWork).sort((first, second) => comparePlain(second.dueAt, first.dueAt));
  const withdrawnIds = [...links.keys()].filter((id) => !taskIds.has(id));
  const unlinkedIds = [...found.keys()].filter((id) => !taskIds.has(id) && !links.has(id));
  const steps = [
    ...withdrawnIds.map((id) => () => withdrawEvent(run, id)),
    ...latestFirst.map((task) => () => placeEvent(run, task)),
    ...unlinkedIds.map((id) => () => removeIfLeftOver(run, id, found.get(id)))
  ];

  // One event that the calendar refuses must not hold up the others. The next run tries it again.
  const failures = [];
  for (const step of steps) {
    if (isStopped()) return;
    await step().catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

export async function removeAllEvents({ device, ownerId, calendars, linkStorage }) {
  const links = await linkStorage.load();
  const run = { device, linkStorage, links, isThorough: true, finder: eventFinder(device, ownerId, calendars) };
  const found = await run.finder.all();
  for (const taskId of new Set([...links.keys(), ...found.keys()])) await withdrawEvent(run, taskId);
}
