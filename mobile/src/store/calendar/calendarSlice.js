import { createSlice } from "@reduxjs/toolkit";

// What the phone last said about its calendars. `access` is null until it has been asked.
const calendarSlice = createSlice({
  name: "calendar",
  initialState: { access: null, calendars: [], hasFailed: false, retryCount: 0 },
  reducers: {
    calendarsRead(state, { payload }) {
      state.access = payload.access;
      state.calendars = payload.calendars;
    },
    calendarSyncEnded(state, { payload }) {
      state.hasFailed = payload.hasFailed;
    },
    calendarRetryAsked(state) {
      state.retryCount += 1;
    }
  }
});

export const { calendarsRead, calendarSyncEnded, calendarRetryAsked } = calendarSlice.actions;
export default calendarSlice;
