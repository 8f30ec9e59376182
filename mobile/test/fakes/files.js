// `choose(name, content)` sets what the user picks next. With nothing set, they close the picker.
export default function fakeFiles() {
  let chosen = null;
  let isPickerOpen = false;

  return {
    choose(name, content) {
      chosen = { name, content };
    },

    async pick({ maxBytes }) {
      if (isPickerOpen) throw new Error("Different document picking in progress.");
      isPickerOpen = true;
      await new Promise((resolve) => setTimeout(resolve));
      isPickerOpen = false;
      if (!chosen) return null;

      const { name, content } = chosen;
      chosen = null;
      if (content instanceof Error) throw content;
      const { buffer } = new Uint8Array(Buffer.from(content));
      return { name, bytes: buffer.byteLength > maxBytes ? null : buffer };
    }
  };
}
