const POSITION = "position";
const NOTHING = { collections: {}, cursor: null, isComplete: false };

// The server's rows, one value for each bucket ("tasks/3f"), and the cursor that they reach to.
export function openCacheStorage(folder) {
  let stored = NOTHING;

  async function clear() {
    stored = NOTHING;
    // Rows with no cursor are never used, so a clearing that is cut short does no harm.
    await folder.remove([POSITION]);
    await folder.clear();
  }

  // Gives null when there is nothing usable, and the server then fills the cache anew.
  async function load() {
    const { [POSITION]: position, ...buckets } = await folder.readAll().catch(() => ({}));
    if (!position?.buckets?.every((name) => isObject(buckets[name]))) return null;

    const collections = {};
    for (const [name, bucket] of Object.entries(buckets)) {
      const [collection, bucketName] = name.split("/");
      collections[collection] ??= {};
      collections[collection][bucketName] = bucket;
    }
    stored = { collections, cursor: position.cursor, isComplete: position.isComplete };
    return stored;
  }

  async function save(cache) {
    if (cache.cursor === null) return;
    if (stored === NOTHING) await clear();

    const names = [];
    const changed = {};
    for (const [collection, buckets] of Object.entries(cache.collections)) {
      for (const [bucketName, bucket] of Object.entries(buckets)) {
        const name = `${collection}/${bucketName}`;
        names.push(name);
        if (bucket !== stored.collections[collection]?.[bucketName]) changed[name] = bucket;
      }
    }
    await folder.write(changed);

    // The cursor goes last: if the app dies first, the next pull brings the same rows again.
    if (cache.cursor !== stored.cursor || cache.isComplete !== stored.isComplete) {
      await folder.write({ [POSITION]: { cursor: cache.cursor, isComplete: cache.isComplete, buckets: names } });
    }
    stored = cache;
  }

  return { load, save, clear };
}

function isObject(value) {
  return typeof value === "object" && value !== null;
}
