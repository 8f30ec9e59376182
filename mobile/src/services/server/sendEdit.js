import { COLLECTION_PATHS } from "@fieldpace/rules/collections";

const FINAL_REFUSALS = [400, 403, 404, 409, 413];

function requestFor({ action, collection, id, changes, updatedAt }) {
  const url = `${COLLECTION_PATHS[collection]}/${id}`;
  if (action === "add")
    return { method: "post", url: COLLECTION_PATHS[collection], data: { ...changes, id, updatedAt } };
  if (action === "edit") return { method: "patch", url, data: { ...changes, updatedAt } };
  if (action === "remove") return { method: "delete", url, params: { updatedAt } };
  return { method: "post", url: `${url}/restore`, params: { updatedAt } };
}

// Gives { record } with the server's version (null once deleted), or { refusal } with why it will never be saved.
// Throws when the edit should be sent again later.
export async function sendEdit(api, edit) {
  try {
    const record = await api.call({ ...requestFor(edit), headers: { "Idempotency-Key": edit.key } });
    return { record: readable(record) };
  } catch (error) {
    if (error.status === 409 && error.record) return { record: readable(error.record) };
    if (!FINAL_REFUSALS.includes(error.status) || error.code === "deactivated") throw error;
    return { refusal: Object.values(error.fields ?? {})[0] ?? error.message };
  }
}

// The server gives only the id of a record that has since been deleted or handed to someone else.
function readable(record) {
  return record?.ownerId ? record : null;
}
