import { fileNameOf } from "../../utils/fileName";
import { selectToday } from "../clock/clockSlice";
import { callServer } from "../server/serverThunks";

const TIME_OUT_MS = 2 * 60 * 1000;

// The file stays bytes all the way, since reading it as text would drop the byte-order mark that Excel needs.
function fileOrRefusal(body, headers, status) {
  const bytes = new Uint8Array(body);
  return status < 400 ? bytes : JSON.parse(new TextDecoder().decode(bytes));
}

function downloadExport(table, params) {
  return callServer({
    url: `/exports/${table}`,
    params,
    responseType: "arraybuffer",
    transformResponse: fileOrRefusal,
    timeout: TIME_OUT_MS
  });
}

// `table` is prospects, tasks, production or goals. A null `period` is all time. A failure's message is for the user.
export function shareExport(table, scope, period) {
  return async (dispatch, getState, { device }) => {
    const bytes = await dispatch(downloadExport(table, { scope: scope.value, ...period }));
    const days = period ? `${period.from} to ${period.to}` : selectToday(getState());
    const fileName = fileNameOf([scope.name, table, days], "csv");

    await device.documents.shareFile({ bytes, fileName, mimeType: "text/csv" }).catch((cause) => {
      throw new Error("The export could not be shared. Check the phone's free space, then try again.", { cause });
    });
  };
}
