import { sendEdit } from "../../services/server/sendEdit";
import ServerError from "../../services/server/ServerError";
import { editAccepted, editNotStored, editRefused, selectWaitingEdits } from "../edits/queueSlice";
import { selectMe, selectViewer } from "../records/organizationSelectors";
import { pagePulled } from "../records/recordsSlice";
import { answersCleared } from "../server/answersSlice";
import { selectMyId } from "../session/sessionSlice";
import { noteReachable } from "./connectionSlice";

// Everything that decides what the user may see of other people.
function selectReach(state) {
  const { role, teamId, overseenIds } = selectViewer(state);
  return [role, teamId, ...[...overseenIds].sort()].join();
}

function sendOldestEdit() {
  return async (dispatch, getState, { api, session: { storage } }) => {
    const [edit] = selectWaitingEdits(getState());
    const { record, refusal } = await sendEdit(api, edit);
    dispatch(noteReachable(true));

    if (refusal) {
      // What the user typed stays. The rest of the record goes, since it may no longer be theirs to see.
      const refused = { ...edit, base: undefined, refusal };
      await storage.replaceEdit(refused);
      dispatch(editRefused(refused));
      return;
    }
    dispatch(editAccepted({ edit, record, isMine: record?.ownerId === selectMyId(getState()) }));
    // The edit leaves the stored queue last, so that at every moment the queue or the cache shows it.
    await storage.saveCache(getState().records);
    await storage.removeEdit(edit.key);
  };
}

function pull() {
  return async (dispatch, getState, { api, session: { storage } }) => {
    let page;
    do {
      const reach = selectReach(getState());
      page = await api.call({ url: "/sync", params: { since: getState().records.cursor } });
      dispatch(noteReachable(true));
      if (page.reset) await storage.clearCopies();
      dispatch(pagePulled(page));

      if (page.reset || page.lostSight || selectReach(getState()) !== reach) {
        dispatch(answersCleared());
        await storage.clearAnswers();
      }
    } while (page.more);
    await storage.saveCache(getState().records);
  };
}

// Once for each zone that the phone finds itself in, so that two phones in two zones do not keep overruling each other.
function reportTimeZone() {
  return async (dispatch, getState, { api, device, session }) => {
    const timeZone = device.timeZone();
    if (session.reportedZone === timeZone) return;

    if (selectMe(getState()).timeZone !== timeZone) {
      await api.call({ method: "patch", url: "/me", data: { timeZone } }).catch((error) => {
        // A zone that the server does not know leaves the last one in place.
        if (error.status !== 400) throw error;
      });
      await dispatch(pull());
    }
    session.reportedZone = timeZone;
  };
}

// Sending and pulling take turns, so an older row from a pull never replaces a newer one from an edit's answer.
export function syncOnce() {
  return async (dispatch, getState) => {
    try {
      while (selectWaitingEdits(getState()).length > 0) await dispatch(sendOldestEdit());
      await dispatch(pull());
      await dispatch(reportTimeZone());
      return true;
    } catch (error) {
      if (error.isUnreachable) dispatch(noteReachable(false));
      if (!(error instanceof ServerError)) dispatch(editNotStored());
      return false;
    }
  };
}

// Resolves, with whether it worked, once the queue is sent and the server's changes are pulled and stored.
export function syncNow() {
  return async (dispatch, getState, { session }) => (session ? session.syncLoop.request() : false);
}
