const TOKENS = "fieldpace.tokens";
const ACCOUNT = "fieldpace.account";
const INSTALLED = "fieldpace/installed";

// The tokens, and who they belong to, in the secure store.
export function openSignInStorage({ secrets, keyValue }) {
  const saveTokens = (tokens) => secrets.set(TOKENS, JSON.stringify(tokens));

  async function clear() {
    await secrets.remove(TOKENS);
    await secrets.remove(ACCOUNT);
  }

  async function load() {
    // The iOS keychain outlives an uninstall, and a new install should start signed out.
    if (!(await keyValue.getItem(INSTALLED))) await clear();

    const tokens = await secrets.get(TOKENS);
    return tokens && { tokens: JSON.parse(tokens), account: JSON.parse(await secrets.get(ACCOUNT)) };
  }

  async function save({ tokens, account }) {
    await keyValue.setItem(INSTALLED, "true");
    await clear();
    await secrets.set(ACCOUNT, JSON.stringify(account));
    await saveTokens(tokens);
  }

  return { load, save, saveTokens, clear };
}
