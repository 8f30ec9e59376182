import { createTurns } from "@fieldpace/rules/turns";
import { openAnswerStorage } from "./answerStorage";
import { openCacheStorage } from "./cacheStorage";
import { openFolder } from "./folder";
import { openQueueStorage } from "./queueStorage";

// A change to what is stored needs a new version here, and a migration from the last one.
const FORMAT_VERSION = 1;

// All that this phone keeps for one user. The steps run one at a time, in the order in which they were asked for.
export function openUserStorage(keyValue, userId) {
  const folder = (name) => openFolder(keyValue, `fieldpace/${FORMAT_VERSION}/${userId}/${name}/`);
  const cache = openCacheStorage(folder("cache"));
  const queue = openQueueStorage(folder("queue"));
  const answers = openAnswerStorage(folder("answers"));
  const settings = folder("settings");
  const inTurn = createTurns();

  async function clearCopies() {
    await answers.clear();
    await cache.clear();
  }

  // The server can send its rows again, but an edit exists only here, so on a full phone the copies make room.
  async function saveEdits(edits) {
    try {
      await queue.save(edits);
    } catch {
      await clearCopies();
      await queue.save(edits);
    }
  }

  // iOS can store a part of a batch. The user hears that none was stored, so none may come back at the next start.
  async function addEdits(edits) {
    try {
      await saveEdits(edits);
    } catch (error) {
      await queue.remove(edits.map((edit) => edit.key));
      throw error;
    }
  }

  // A copy that does not fit leaves the older one usable, and the next save tries again.
  const saveCopy = (step) => inTurn(step).catch(() => {});

  return {
    load: () =>
      inTurn(async () => ({
        cache: await cache.load(),
        edits: await queue.load(),
        settings: await settings.readAll().catch(() => settings.clear().then(() => ({})))
      })),
    saveCache: (records) => saveCopy(() => cache.save(records)),
    addEdits: (edits) => inTurn(() => addEdits(edits)),
    replaceEdit: (edit) => inTurn(() => saveEdits([edit])),
    removeEdit: (key) => inTurn(() => queue.remove([key])),
    readAnswer: (key) => inTurn(() => answers.read(key)),
    saveAnswer: (key, answer) => saveCopy(() => answers.save(key, answer)),
    saveSetting: (name, value) => saveCopy(() => settings.write({ [name]: value ?? null })),
    clearAnswers: () => inTurn(answers.clear),
    clearCopies: () => inTurn(clearCopies)
  };
}
