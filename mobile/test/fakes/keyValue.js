// Android stores a larger value without complaint, and then cannot read it back.
const LARGEST_READABLE_BYTES = 2 * 1024 * 1024;

export default function fakeKeyValue() {
  const values = new Map();

  function read(key) {
    const value = values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > LARGEST_READABLE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  function write(key, value) {
    if (typeof value !== "string") throw new Error(`The value for "${key}" is not a string`);
    if (keyValue.isFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    values.set(key, value);
  }

  const keyValue = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => read(key),
    setItem: async (key, value) => write(key, value),
    removeItem: async (key) => void values.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),

    async multiSet(pairs) {
      if (pairs.length === 0) throw new Error("Expected array of key-value pairs as first argument to multiSet");
      pairs.forEach(([key, value]) => write(key, value));
    }
  };
  return keyValue;
}
