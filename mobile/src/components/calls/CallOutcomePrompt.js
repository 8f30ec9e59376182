import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { OUTCOME_LABELS } from "../../constants/callOutcomes";
import { useDevice } from "../../hooks/useDevice";
import { logCall, selectCallToLog, setCallToLog, undoLoggedCall } from "../../store/pipeline/callThunks";
import Button from "../basics/Button";
import Dialog from "../dialogs/Dialog";
import { showToast } from "../feedback/toasts";
import BookingDialog from "./BookingDialog";
import FollowUpDialog from "./FollowUpDialog";
import { OUTCOME_ICONS } from "./outcomeIcons";

// The question goes up as soon as the dialler opens, and so is waiting on return. It does not listen for the return
// itself, which never comes when the call runs beside the app, in a split screen or a small banner.
export default function CallOutcomePrompt() {
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const call = useSelector(selectCallToLog);
  // A call from before the app started is over, however far its dialling had got.
  const [callAtStart] = useState(call);
  const isAsking = call && (!call.isDialling || call === callAtStart);
  const [prospectToBook, setProspectToBook] = useState(null);
  const [prospectToFollow, setProspectToFollow] = useState(null);

  async function onAnswer(outcome) {
    const logged = await dispatch(logCall(outcome));
    if (!logged) return;

    function onUndo() {
      setProspectToBook(null);
      dispatch(undoLoggedCall(logged));
    }

    haptics.tick();
    if (outcome === "booked") {
      setProspectToBook(call.prospect);
      showToast("Call logged", { onUndo });
    } else {
      showToast("Call logged", {
        actionLabel: "Follow up",
        onAction: () => setProspectToFollow(call.prospect),
        onUndo
      });
    }
  }

  // A touch outside may be no more than the phone leaving the ear.
  function onDismiss() {
    dispatch(setCallToLog(null));
    showToast("Call not logged", { actionLabel: "Log it", onAction: () => dispatch(setCallToLog(call)) });
  }

  return (
    <>
      {isAsking && (
        <Dialog message={call.prospect.prospectName} onClose={onDismiss} title="How did the call go?">
          {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
            <Button
              key={outcome}
              icon={OUTCOME_ICONS[outcome]}
              label={label}
              onPress={() => onAnswer(outcome)}
              variant="option"
            />
          ))}
          <Button label="I didn't call" onPress={() => dispatch(setCallToLog(null))} variant="quiet" />
        </Dialog>
      )}
      {prospectToBook && <BookingDialog onClose={() => setProspectToBook(null)} prospect={prospectToBook} />}
      {prospectToFollow && <FollowUpDialog onClose={() => setProspectToFollow(null)} prospect={prospectToFollow} />}
    </>
  );
}
