import { COLLECTION_PATHS } from "@fieldpace/rules/collections";
import { createSelector } from "@reduxjs/toolkit";
import { layEdits } from "../edits/layEdits";
import { canFilterOnPhone, filterRecords, sortRecords } from "../records/recordFilters";
import { selectEditsOf } from "../records/recordSelectors";
import { answerKey, selectAcceptedEdits, selectAnswers } from "./answersSlice";

// This phone's edits that an answer of the given revision cannot know of.
export const selectEditsSince = createSelector(
  [selectAcceptedEdits, selectEditsOf, (state, collection) => collection, (state, collection, revision) => revision],
  (accepted, waiting, collection, revision = -1) => [
    ...accepted.filter((edit) => edit.collection === collection && edit.revision > revision),
    ...waiting
  ]
);

// A list from the server, as it will be once these edits are in it.
export function listWithEdits(items, edits, collection, filter) {
  if (edits.length === 0) return items;

  const listed = new Map(items.map((item) => [item.id, item]));
  const canJoin = canFilterOnPhone(filter);
  for (const [id, record] of layEdits(edits, (editedId) => listed.get(editedId))) {
    const isMatch = record !== null && filterRecords([record], filter).length > 0;
    if (!isMatch) listed.delete(id);
    else if (canJoin || listed.has(id)) listed.set(id, record);
  }
  return sortRecords([...listed.values()], collection, filter);
}

// Someone else's record, from the latest answer that holds it, with this phone's later edits.
export const selectAnsweredRecord = createSelector(
  [selectAnswers, selectAcceptedEdits, (state, collection) => collection, (state, collection, id) => id],
  (answers, accepted, collection, id) => {
    const path = COLLECTION_PATHS[collection];
    if (answers[answerKey(`${path}/${id}`)]?.error?.status === 404) return null;

    let latest = { record: undefined, revision: -1, fetchedAt: "" };
    for (const [key, { data, revision, fetchedAt }] of Object.entries(answers)) {
      const record = data && key.startsWith(path) && (data.items ?? [data]).find((item) => item.id === id);
      const isLater = revision === latest.revision ? fetchedAt >= latest.fetchedAt : revision > latest.revision;
      if (record && isLater) latest = { record, revision, fetchedAt };
    }
    const edits = accepted.filter((edit) => edit.id === id && edit.revision > latest.revision);
    return edits.length > 0 ? layEdits(edits, () => latest.record).get(id) : latest.record;
  }
);

// A restore leaves the list at once, although the server may not hear of it until the phone is back online.
export function selectStillDeleted(state, { data, revision }) {
  return (data?.items ?? []).filter(({ collection, id }) => {
    const lastEdit = selectEditsSince(state, collection, revision).findLast((edit) => edit.id === id);
    return !lastEdit || lastEdit.action === "remove";
  });
}
