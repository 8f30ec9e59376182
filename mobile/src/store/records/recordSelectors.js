import { OWNED_COLLECTIONS } from "@fieldpace/rules/collections";
import { createSelector } from "@reduxjs/toolkit";
import { layEdits } from "../edits/layEdits";
import { selectWaitingEdits } from "../edits/queueSlice";
import { selectAccount } from "../session/sessionSlice";
import { findInBuckets, listBuckets } from "./buckets";
import { createSubsetSelector } from "./createSubsetSelector";

function selectorsFor(collection) {
  const selectBuckets = (state) => state.records.collections[collection];
  const selectStored = createSelector([selectBuckets], listBuckets);
  const selectEdits = createSubsetSelector(selectWaitingEdits, (edit) => edit.collection === collection);

  const selectEdited = createSelector([selectBuckets, selectEdits], (buckets, edits) =>
    layEdits(edits, (id) => findInBuckets(buckets, id))
  );

  // Keyed by the account, not its id: a result that is remembered under a string is never let go.
  const selectOwn = createSelector([selectStored, selectEdited, selectAccount], (stored, edited, account) => {
    if (edited.size === 0) return stored;
    const stillMine = [...edited.values()].filter((record) => record?.ownerId === account.user.id);
    return stored.filter((record) => !edited.has(record.id)).concat(stillMine);
  });

  return { selectBuckets, selectEdits, selectEdited, selectOwn };
}

const SELECTORS = Object.fromEntries(OWNED_COLLECTIONS.map((collection) => [collection, selectorsFor(collection)]));

// The user's own records, with the queue laid over them, in no order.
export function selectOwnRecords(state, collection) {
  return SELECTORS[collection].selectOwn(state);
}

// A record that the user owns or has a queued edit of. Null once removed, and undefined if the phone does not hold it.
export function selectRecord(state, collection, id) {
  if (!id) return undefined;
  const { selectBuckets, selectEdited } = SELECTORS[collection];
  const edited = selectEdited(state);
  return edited.has(id) ? edited.get(id) : findInBuckets(selectBuckets(state), id);
}

export function selectEditsOf(state, collection) {
  return SELECTORS[collection].selectEdits(state);
}

// False while the first pull, or one that rebuilds the cache, has pages to go.
export function selectHasLoaded(state) {
  return state.records.isComplete;
}
