import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// In points. Only iOS reads these; Android takes the margins from the document's own @page rule.
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
// Android closes the share sheet while the chosen app may still be reading the file.
const KEEP_AFTER_SHARING_MS = 2 * 60 * 1000;

const outbox = new Directory(Paths.cache, "outbox");
let clearingTimer;

function clear() {
  clearTimeout(clearingTimer);
  if (outbox.exists) outbox.delete();
}

async function share({ fileName, mimeType, fill }) {
  clear();
  outbox.create();
  try {
    const file = new File(outbox, fileName);
    await fill(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  } finally {
    clearingTimer = setTimeout(clear, KEEP_AFTER_SHARING_MS);
  }
}

function sharePdf({ html, fileName }) {
  async function print(file) {
    // A fixed zoom keeps the phone's text size setting out of the page.
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS, textZoom: 100 });
    await new File(uri).move(file);
  }
  return share({ fileName, mimeType: "application/pdf", fill: print });
}

function shareFile({ bytes, fileName, mimeType }) {
  return share({ fileName, mimeType, fill: (file) => file.write(bytes) });
}

export default { sharePdf, shareFile, clear };
