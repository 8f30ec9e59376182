import fakeNotifications from "../fakes/notifications";
import { eventually } from "../support/eventually";
import { create } from "../support/newFirm";
import { testDevice } from "../support/testDevice";

export const deviceWithAccess = (access = "granted") => testDevice({ notifications: fakeNotifications({ access }) });

// Messages reach the inbox from a job, a moment after the write that causes them.
export function delivered(person, record) {
  return eventually(async () => {
    const { items } = (await person.get("/notifications")).body;
    expect(items.map((message) => message.recordId)).toContain(record.id);
    return record;
  });
}

export async function assignTask({ manager, agent }, title = "Call Harbor Dental") {
  return delivered(
    agent,
    await create(manager, "/tasks", { title, notes: "Ask about the group plan", ownerId: agent.id })
  );
}
