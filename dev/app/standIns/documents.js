// A browser has no share sheet: a PDF goes to its print dialog, and any other file is downloaded.
async function sharePdf({ html }) {
  const frame = document.createElement("iframe");
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

async function shareFile({ bytes, fileName, mimeType }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export default { sharePdf, shareFile, clear() {} };
