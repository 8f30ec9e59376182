// A slash makes a folder that does not exist, and Android's file URIs refuse the others.
const REFUSED_IN_A_FILE_NAME = /[/[\]|^]/;
const LONGEST_FILE_NAME_BYTES = 255;

// `shared` lists what reached the share sheet, and `cached` what is still on the phone's disk.
export default function fakeDocuments() {
  let isSheetOpen = false;

  async function share(file) {
    if (documents.isDiskFull) throw new Error("Error occurred while saving the file");
    if (REFUSED_IN_A_FILE_NAME.test(file.fileName)) throw new Error("Illegal character in path");
    if (Buffer.byteLength(file.fileName) > LONGEST_FILE_NAME_BYTES) throw new Error("File name too long");
    if (isSheetOpen) throw new Error("Another share request is being processed now.");

    documents.shared.push(file);
    documents.cached = [file];
    isSheetOpen = true;
    await documents.sheetClosed;
    isSheetOpen = false;
  }

  const documents = {
    shared: [],
    cached: [],
    isDiskFull: false,
    canDelete: true,
    sheetClosed: Promise.resolve(),
    sharePdf: ({ html, fileName }) => share({ html, fileName, mimeType: "application/pdf" }),
    shareFile: share,
    clear() {
      if (!documents.canDelete) throw new Error("Unable to delete file or directory");
      documents.cached = [];
    }
  };
  return documents;
}
