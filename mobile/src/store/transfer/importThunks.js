import { MAX_IMPORT_MEGABYTES } from "@fieldpace/rules/limits";
import { callServer } from "../server/serverThunks";

// Long enough to send the largest file over a weak signal.
const TIME_OUT_MS = 3 * 60 * 1000;

// `choices` are the user's corrections. The server guesses whatever they leave out.
function fileRequest(file, { mapping, stages, owners, ...plainChoices }, headers) {
  const asJson = { mapping: JSON.stringify(mapping), stages: JSON.stringify(stages), owners: JSON.stringify(owners) };
  return {
    method: "post",
    data: file.bytes,
    params: { fileName: file.name, ...plainChoices, ...asJson },
    headers: { "Content-Type": "application/octet-stream", ...headers },
    timeout: TIME_OUT_MS
  };
}

// Gives { name, bytes }, or null when the picker is closed. A failure's message is for the user.
export function pickSpreadsheet() {
  return async (dispatch, getState, { device }) => {
    const file = await device.files.pick({ maxBytes: MAX_IMPORT_MEGABYTES * 1024 * 1024 }).catch((cause) => {
      throw new Error("That file could not be opened. Download it to this phone, then try again.", { cause });
    });
    if (file && !file.bytes) throw new Error(`That file is too large: the limit is ${MAX_IMPORT_MEGABYTES} MB.`);
    return file;
  };
}

export function previewFile(file, choices) {
  return (dispatch, getState, { api }) => api.call({ url: "/imports/preview", ...fileRequest(file, choices) });
}

// `onSent` hears what share of the file, from 0 to 1, has left the phone.
export function importFile(file, choices, { key, onSent }) {
  return callServer({
    url: "/imports",
    ...fileRequest(file, choices, { "Idempotency-Key": key }),
    onUploadProgress: ({ loaded }) => onSent(loaded / file.bytes.byteLength)
  });
}

export function undoImport(id) {
  return callServer({ method: "delete", url: `/imports/${id}`, timeout: TIME_OUT_MS });
}
