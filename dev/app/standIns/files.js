function askForFile() {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export default {
  async pick({ maxBytes }) {
    const file = await askForFile();
    return file && { name: file.name, bytes: file.size > maxBytes ? null : await file.arrayBuffer() };
  }
};
