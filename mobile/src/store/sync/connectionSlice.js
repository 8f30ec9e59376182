import { createSlice } from "@reduxjs/toolkit";

// Offline means that syncing fails. One screen's failed call does not decide it.
const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOffline: false, slowCalls: 0 },
  reducers: {
    wentOffline(state) {
      state.isOffline = true;
    },
    cameOnline(state) {
      state.isOffline = false;
    },
    slowCallsChanged(state, { payload: change }) {
      state.slowCalls += change;
    }
  },
  selectors: {
    selectIsOffline: (connection) => connection.isOffline,
    selectIsSlow: (connection) => connection.slowCalls > 0
  }
});

const { wentOffline } = connectionSlice.actions;
export const { cameOnline, slowCallsChanged } = connectionSlice.actions;
export const { selectIsOffline, selectIsSlow } = connectionSlice.selectors;
export default connectionSlice;

export function noteReachable(isReachable) {
  return (dispatch, getState) => {
    const isChange = isReachable === selectIsOffline(getState());
    if (isChange) dispatch(isReachable ? cameOnline() : wentOffline());
  };
}
