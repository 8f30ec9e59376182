import { createSlice } from "@reduxjs/toolkit";
import { sessionOpened } from "../session/sessionSlice";

// Small values that belong to one user on one phone, such as the chosen calendar. They never go to the server.
const phoneSettingsSlice = createSlice({
  name: "phoneSettings",
  initialState: {},
  reducers: {
    settingSet(state, { payload: { name, value } }) {
      state[name] = value;
    }
  },
  extraReducers(builder) {
    builder.addCase(sessionOpened, (state, { payload }) => payload.settings);
  },
  selectors: { selectPhoneSetting: (settings, name) => settings[name] }
});

export const { selectPhoneSetting } = phoneSettingsSlice.selectors;
export default phoneSettingsSlice;

// Changes the store at once, and resolves when the value is stored.
export function savePhoneSetting(name, value) {
  return (dispatch, getState, { session }) => {
    dispatch(phoneSettingsSlice.actions.settingSet({ name, value }));
    return session.storage.saveSetting(name, value);
  };
}
