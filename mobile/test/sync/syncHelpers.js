import { addRecord, editRecord } from "../../src/store/edits/editThunks";
import { selectOwnRecords, selectRecord } from "../../src/store/records/recordSelectors";
import { unreachable } from "../fakes/network";

export function addTask(phone, title) {
  return phone.dispatch(addRecord("tasks", { title }));
}

export function editTask(phone, id, changes) {
  return phone.dispatch(editRecord("tasks", phone.select(selectRecord, "tasks", id), changes));
}

export function titlesOn(phone) {
  return phone
    .select(selectOwnRecords, "tasks")
    .map((task) => task.title)
    .sort();
}

export async function titlesOnServer(person) {
  return (await person.get("/tasks")).body.items.map((task) => task.title).sort();
}

export function storedText(phone) {
  return [...phone.device.keyValue.values.values()].join("\n");
}

// The server does what is asked, but its first answer to this address never arrives.
export function losingFirstAnswerTo(url) {
  let isLost = false;
  return async (request, send) => {
    const response = await send();
    if (isLost || request.url !== url) return response;
    isLost = true;
    throw unreachable(request);
  };
}

// The server refuses the phone's access token until the phone has been given a new one.
export function withExpiredToken(carry = (request, send) => send()) {
  let isExpired = true;
  return async (request, send) => {
    if (isExpired) request.headers.set("Authorization", "Bearer expired");
    const response = await carry(request, send);
    if (request.url === "/auth/refresh") isExpired = false;
    return response;
  };
}
