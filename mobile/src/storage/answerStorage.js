const RECENT = "recent";
const ANSWERS_KEPT = 80;
// Android cannot read back a value over about 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 500_000;

// The server's latest answers about other people, kept to be read offline.
export function openAnswerStorage(folder) {
  const read = (key) => folder.read(key).catch(() => null);

  async function save(key, answer) {
    if (JSON.stringify(answer).length > MAX_CHARACTERS) return;

    const recent = [...new Set([key, ...((await read(RECENT)) ?? [])])];
    await folder.remove(recent.slice(ANSWERS_KEPT));
    await folder.write({ [RECENT]: recent.slice(0, ANSWERS_KEPT), [key]: answer });
  }

  return { read, save, clear: folder.clear };
}
