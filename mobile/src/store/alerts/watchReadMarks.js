import { MAX_PAGE_ROWS } from "@fieldpace/rules/limits";
import { followStore } from "../phone/followStore";
import { selectIsOffline } from "../sync/connectionSlice";
import { selectIdsReadHere, selectUnreportedReadIds } from "./inboxSelectors";

// Tells the server what was read here, so that the mark on the bell clears on the user's other phones too.
export default function watchReadMarks(store, { device, api }) {
  return followStore(store, device, {
    selectInputs: (state) => [selectIdsReadHere(state), selectIsOffline(state)],

    async catchUp() {
      if (selectIsOffline(store.getState())) return;

      const ids = selectUnreportedReadIds(store.getState());
      for (let start = 0; start < ids.length; start += MAX_PAGE_ROWS) {
        const data = { ids: ids.slice(start, start + MAX_PAGE_ROWS) };
        await api.call({ method: "post", url: "/notifications/read", data });
      }
    }
  });
}
