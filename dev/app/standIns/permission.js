// Granted when first asked for. To see a refusal, set the key to "denied" in the browser's local storage.
export function storedPermission(key) {
  const getAccess = async () => localStorage.getItem(key) ?? "undetermined";
  return {
    getAccess,
    async requestAccess() {
      if (!localStorage.getItem(key)) localStorage.setItem(key, "granted");
      return getAccess();
    }
  };
}
