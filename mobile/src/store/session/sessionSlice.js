import { createSlice } from "@reduxjs/toolkit";

const sessionSlice = createSlice({
  name: "session",
  // `status` is "starting", "signedOut" or "signedIn". `endReason` is "signedOut", "expired" or "deactivated".
  // `account` is the user and organization as they were at sign-in, for use until the first pull brings them.
  initialState: { status: "starting", account: null, endReason: null },
  reducers: {
    sessionOpened: (state, { payload }) => ({ status: "signedIn", account: payload.account, endReason: null }),
    sessionEnded: (state, { payload: endReason }) => ({ status: "signedOut", account: null, endReason })
  },
  selectors: {
    selectSessionStatus: (session) => session.status,
    selectEndReason: (session) => session.endReason,
    selectAccount: (session) => session.account,
    selectMyId: (session) => session.account?.user.id
  }
});

export const { sessionOpened, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectEndReason, selectAccount, selectMyId } = sessionSlice.selectors;
export default sessionSlice;
