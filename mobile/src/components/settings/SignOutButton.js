import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useSelector } from "react-redux";
import { useAction } from "../../hooks/useAction";
import { selectWaitingCount } from "../../store/edits/queueSlice";
import { signOut } from "../../store/session/sessionThunks";
import { selectIsOffline } from "../../store/sync/connectionSlice";
import { countText } from "../../utils/countText";
import Button from "../basics/Button";
import ConfirmDialog from "../dialogs/ConfirmDialog";

function reasonToStay(waitingCount, isOffline) {
  if (waitingCount > 0) {
    const unsent = countText(waitingCount, "unsent change");
    return `You have ${unsent}. Unsent changes stay on this phone, and go out only when you sign in here again.`;
  }
  return isOffline ? "You are offline, and signing in again needs a connection." : null;
}

export default function SignOutButton() {
  const reason = reasonToStay(useSelector(selectWaitingCount), useSelector(selectIsOffline));
  const [isAsking, setIsAsking] = useState(false);
  const { run, isBusy } = useAction();

  function onSignOut() {
    setIsAsking(false);
    run(signOut());
  }

  return (
    <>
      <Button
        icon={LogOut}
        isBusy={isBusy}
        label="Sign out"
        onPress={reason ? () => setIsAsking(true) : onSignOut}
        variant="danger"
      />
      {isAsking && (
        <ConfirmDialog
          cancelLabel="Stay signed in"
          confirmLabel="Sign out now"
          isDestructive
          message={reason ?? "All your changes have now been sent."}
          onClose={() => setIsAsking(false)}
          onConfirm={onSignOut}
          title="Sign out?"
        />
      )}
    </>
  );
}
