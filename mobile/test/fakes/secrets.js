function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
  return key;
}

export default function fakeSecrets() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(checked(key)) ?? null,
    remove: async (key) => void values.delete(checked(key)),

    async set(key, value) {
      if (typeof value !== "string") throw new Error("Invalid value provided to SecureStore");
      values.set(checked(key), value);
    }
  };
}
