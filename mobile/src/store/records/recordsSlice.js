import { OWNED_COLLECTIONS, SHARED_COLLECTIONS } from "@fieldpace/rules/collections";
import { createSlice, original } from "@reduxjs/toolkit";
import { editAccepted } from "../edits/queueSlice";
import { sessionOpened } from "../session/sessionSlice";
import { changeBuckets } from "./buckets";

const COLLECTIONS = [...SHARED_COLLECTIONS, ...OWNED_COLLECTIONS];

// Immer looks into every record of a result, unless it finds the collections frozen already.
function buildCollections(bucketsOf) {
  return Object.freeze(Object.fromEntries(COLLECTIONS.map((name) => [name, bucketsOf(name)])));
}

function withChanges(collections, { changes, removed }) {
  return buildCollections((name) => changeBuckets(collections[name], changes[name] ?? [], removed[name] ?? []));
}

// The server's state alone. Screens see it with the queue laid over it: see recordSelectors.js.
const initialState = { collections: buildCollections(() => ({})), cursor: null, isComplete: false };

const recordsSlice = createSlice({
  name: "records",
  initialState,
  reducers: {
    pagePulled(state, { payload: page }) {
      const before = page.reset || state.cursor === null ? initialState : original(state);
      return {
        collections: withChanges(before.collections, page),
        cursor: page.cursor,
        isComplete: before.isComplete || !page.more
      };
    }
  },
  extraReducers(builder) {
    builder.addCase(sessionOpened, (state, { payload: { cache } }) => {
      return cache
        ? { ...cache, collections: buildCollections((name) => cache.collections[name] ?? {}) }
        : initialState;
    });
    builder.addCase(editAccepted, (state, { payload: { edit, record, isMine } }) => {
      const changes = isMine ? { [edit.collection]: [record] } : {};
      const removed = isMine ? {} : { [edit.collection]: [edit.id] };
      state.collections = withChanges(original(state).collections, { changes, removed });
    });
  }
});

export const { pagePulled } = recordsSlice.actions;
export default recordsSlice;
