import { createSlice } from "@reduxjs/toolkit";

// Whether the system lets the app show notifications: "granted", "denied", "undetermined", or null until it is known.
const alertsSlice = createSlice({
  name: "alerts",
  initialState: { access: null },
  reducers: {
    notificationAccessRead(state, { payload }) {
      state.access = payload;
    }
  }
});

export const { notificationAccessRead } = alertsSlice.actions;
export const selectNotificationAccess = (state) => state.alerts.access;
export default alertsSlice.reducer;
