import { createSlice } from "@reduxjs/toolkit";
import { editAccepted, editRefused } from "../edits/queueSlice";
import { cameOnline } from "../sync/connectionSlice";

const ANSWERS_KEPT = 100;
const ACCEPTED_EDITS_KEPT = 200;

function outdate(state) {
  state.revision += 1;
}

function keep(state, key, answer) {
  delete state.byKey[key];
  state.byKey[key] = answer;
  for (const oldest of Object.keys(state.byKey).slice(0, -ANSWERS_KEPT)) delete state.byKey[oldest];
}

// What the server last said about other people's records and about reports: { data, fetchedAt, revision, error }.
// `revision` rises whenever those answers may be out of date, and the screens in view then ask again.
// `accepted` holds the edits that have left the queue, to be laid over answers from before them.
const answersSlice = createSlice({
  name: "answers",
  initialState: { byKey: {}, accepted: [], revision: 0, clearedAt: 0 },
  reducers: {
    answerRestored(state, { payload: { key, answer } }) {
      if (!state.byKey[key]?.data) keep(state, key, { ...state.byKey[key], ...answer, revision: -1 });
    },
    answerReceived(state, { payload: { key, answer, revision } }) {
      keep(state, key, { ...answer, revision });
    },
    // Offline, the last copy stays readable. What the server refuses is dropped.
    answerFailed(state, { payload: { key, error } }) {
      keep(state, key, error.isUnreachable ? { ...state.byKey[key], error } : { error });
    },
    answersOutdated: outdate,
    answersCleared: ({ revision }) => ({ byKey: {}, accepted: [], revision: revision + 1, clearedAt: revision + 1 })
  },
  extraReducers(builder) {
    builder.addCase(cameOnline, outdate);
    builder.addCase(editRefused, outdate);
    builder.addCase(editAccepted, (state, { payload: { edit, record } }) => {
      outdate(state);
      const { collection, id, updatedAt } = edit;
      const action = record ? "edit" : "remove";
      state.accepted.push({ collection, id, updatedAt, action, changes: record, revision: state.revision });
      if (state.accepted.length > ACCEPTED_EDITS_KEPT) state.accepted.shift();
    });
  },
  selectors: {
    selectAnswers: (answers) => answers.byKey,
    selectAnswer: (answers, key) => answers.byKey[key],
    selectAcceptedEdits: (answers) => answers.accepted,
    selectRevision: (answers) => answers.revision,
    // An answer is of no use if the user's reach changed while it was on its way, or a later one came first.
    selectIsOvertaken: (answers, key, revision) =>
      revision < answers.clearedAt || revision < answers.byKey[key]?.revision
  }
});

export const { answerRestored, answerReceived, answerFailed, answersOutdated, answersCleared } = answersSlice.actions;
export const { selectAnswers, selectAnswer, selectAcceptedEdits, selectRevision, selectIsOvertaken } =
  answersSlice.selectors;
export default answersSlice;

// The same address and parameters give the same key, in whatever order the parameters come.
export function answerKey(url, params = {}) {
  const pairs = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
  return `${url}?${JSON.stringify(pairs.sort())}`;
}
