import { createTurns } from "../utils/turns";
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
  async function saveEdit(edit) {
    try {
      await queue.save(edit);
    } catch {
      await clearCopies();
      await queue.save(edit);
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
    saveEdit: (edit) => inTurn(() => saveEdit(edit)),
    removeEdit: (key) => inTurn(() => queue.remove(key)),
    readAnswer: (key) => inTurn(() => answers.read(key)),
    saveAnswer: (key, answer) => saveCopy(() => answers.save(key, answer)),
    saveSetting: (name, value) => saveCopy(() => settings.write({ [name]: value ?? null })),
    clearAnswers: () => inTurn(answers.clear),
    clearCopies: () => inTurn(clearCopies)
  };
}
