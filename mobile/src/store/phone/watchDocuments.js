// A shared PDF or spreadsheet must outlive the share sheet, so it is deleted at the next start or at sign-out.
export default function watchDocuments(store, { device }) {
  const clear = async () => device.documents.clear();
  // A file that cannot be deleted must not stop the app from starting.
  clear().catch(() => {});
  return { clear };
}
