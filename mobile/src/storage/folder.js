// The JSON values whose keys share a prefix.
export function openFolder(keyValue, prefix) {
  const keys = async () => (await keyValue.getAllKeys()).filter((key) => key.startsWith(prefix));

  // AsyncStorage refuses an empty batch.
  async function removeKeys(doomed) {
    if (doomed.length > 0) await keyValue.multiRemove(doomed);
  }

  return {
    async names() {
      return (await keys()).map((key) => key.slice(prefix.length));
    },
    async read(name) {
      return JSON.parse(await keyValue.getItem(prefix + name));
    },
    async readAll() {
      const pairs = await keyValue.multiGet(await keys());
      return Object.fromEntries(pairs.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]));
    },
    async write(values) {
      const pairs = Object.entries(values).map(([name, value]) => [prefix + name, JSON.stringify(value)]);
      if (pairs.length > 0) await keyValue.multiSet(pairs);
    },
    remove: (names) => removeKeys(names.map((name) => prefix + name)),
    clear: async () => removeKeys(await keys())
  };
}
