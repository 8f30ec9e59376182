import { createSlice } from "@reduxjs/toolkit";

// Whether the system lets the app show notifications: "granted", "denied", "undetermined", or null until it is known.
const alertsSlice = createSlice({
  name: "alerts",
  initialState: { access: null },
  reducers: {
    notificationAccessRead(state, { payload }) {
      state.access = payload;
    }
  },
  selectors: {
    selectNotificationAccess: (alerts) => alerts.access
  }
});

export const { notificationAccessRead } = alertsSlice.actions;
export const { selectNotificationAccess } = alertsSlice.selectors;
export default alertsSlice;
