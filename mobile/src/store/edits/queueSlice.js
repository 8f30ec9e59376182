import { createSlice } from "@reduxjs/toolkit";
import { sessionOpened } from "../session/sessionSlice";

function without(edits, key) {
  return edits.filter((edit) => edit.key !== key);
}

// An edit is { key, order, action, collection, id, changes, updatedAt, label, base }. `action` is "add", "edit",
// "remove" or "restore", and `base` is the record as the user saw it. A refused edit has `refusal` in place of `base`.
const queueSlice = createSlice({
  name: "queue",
  initialState: { waiting: [], notSaved: [], isStorageFailing: false },
  reducers: {
    editsQueued(state, { payload: edits }) {
      state.waiting.push(...edits);
      state.isStorageFailing = false;
    },
    editNotStored(state) {
      state.isStorageFailing = true;
    },
    editAccepted(state, { payload }) {
      state.waiting = without(state.waiting, payload.edit.key);
    },
    editRefused(state, { payload: edit }) {
      state.waiting = without(state.waiting, edit.key);
      state.notSaved.push(edit);
    },
    refusalDismissed(state, { payload: key }) {
      state.notSaved = without(state.notSaved, key);
    }
  },
  extraReducers(builder) {
    builder.addCase(sessionOpened, (state, { payload: { edits } }) => {
      state.waiting = edits.filter((edit) => !edit.refusal);
      state.notSaved = edits.filter((edit) => edit.refusal);
    });
  },
  selectors: {
    selectWaitingEdits: (queue) => queue.waiting,
    selectWaitingCount: (queue) => queue.waiting.length,
    selectNotSaved: (queue) => queue.notSaved,
    selectIsStorageFailing: (queue) => queue.isStorageFailing
  }
});

export const { editsQueued, editNotStored, editAccepted, editRefused, refusalDismissed } = queueSlice.actions;
export const { selectWaitingEdits, selectWaitingCount, selectNotSaved, selectIsStorageFailing } = queueSlice.selectors;
export default queueSlice;
