import { createSlice } from "@reduxjs/toolkit";
import { savePhoneSetting, selectPhoneSetting } from "../phone/phoneSettingsSlice";
import { selectMyId } from "../session/sessionSlice";

const OFFSET_SETTING = "clockOffsetMs";

const clockSlice = createSlice({
  name: "clock",
  initialState: { today: null },
  reducers: {
    todayRead(state, { payload: today }) {
      state.today = today;
    }
  },
  selectors: { selectToday: (clock) => clock.today }
});

export const { todayRead } = clockSlice.actions;
export const { selectToday } = clockSlice.selectors;
export default clockSlice;

// How far the server's clock is ahead of the phone's.
export function selectClockOffset(state) {
  return selectPhoneSetting(state, OFFSET_SETTING) ?? 0;
}

// The time now by the server's clock, as far as the phone knows it.
export function readClock() {
  return (dispatch, getState, { device }) => new Date(device.now() + selectClockOffset(getState())).toISOString();
}

// The server read its clock between the call and its answer. The offset moves only as far as that proves it wrong.
export function correctClock({ sentAt, serverTime }) {
  return (dispatch, getState, { device }) => {
    const known = selectClockOffset(getState());
    const offset = Math.min(Math.max(known, serverTime - device.now()), serverTime - sentAt);
    if (offset !== known && selectMyId(getState())) dispatch(savePhoneSetting(OFFSET_SETTING, offset));
  };
}
