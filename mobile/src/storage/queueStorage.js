// One value for each edit, so that storing one costs the same however many wait, and damage to one spares the rest.
export function openQueueStorage(folder) {
  async function readEdit(key) {
    const edit = await folder.read(key).catch(() => null);
    if (edit?.key === key) return edit;
    return { key, order: 0, label: "An edit", changes: {}, refusal: "This phone's storage damaged it." };
  }

  return {
    async load() {
      const edits = await Promise.all((await folder.names()).map(readEdit));
      return edits.sort((first, second) => first.order - second.order);
    },
    save: (edits) => folder.write(Object.fromEntries(edits.map((edit) => [edit.key, edit]))),
    remove: folder.remove
  };
}
