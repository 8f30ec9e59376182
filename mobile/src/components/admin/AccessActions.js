import { RESET_CODE_MINUTES } from "@fieldpace/rules/codes";
import KeyRound from "lucide-react-native/icons/key-round";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { issueResetCode, saveMembership } from "../../store/accounts/adminThunks";
import Button from "../basics/Button";
import ConfirmChangeDialog from "../dialogs/ConfirmChangeDialog";
import { showToast } from "../feedback/toasts";
import CodeDialog from "./CodeDialog";
import { resetMessage } from "./codeMessages";

function ResetCodeButton({ user }) {
  const { run, isBusy } = useAction();
  const [reset, setReset] = useState(null);

  return (
    <>
      <Button
        icon={KeyRound}
        isBusy={isBusy}
        label="Make a password reset code"
        onPress={() => run(issueResetCode(user.id), setReset)}
        variant="secondary"
      />
      {reset && (
        <CodeDialog
          code={reset.code}
          message={`${user.name} enters it under "Forgot your password?". It works once, for ${RESET_CODE_MINUTES} minutes.`}
          onClose={() => setReset(null)}
          shareText={resetMessage(reset.code, user)}
          title="Password reset code"
        />
      )}
    </>
  );
}

function DeactivateButton({ user }) {
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button icon={UserX} label="Deactivate" onPress={() => setIsAsking(true)} variant="danger" />
      {isAsking && (
        <ConfirmChangeDialog
          change={saveMembership(user.id, { active: false })}
          confirmLabel="Deactivate now"
          message="They can no longer sign in, and their phone clears its data when it next connects. Their records stay in reports, and you can reactivate them."
          onClose={() => setIsAsking(false)}
          title={`Deactivate ${user.name}?`}
        />
      )}
    </>
  );
}

function ReactivateButton({ user }) {
  const { run, isBusy } = useAction();

  function onReactivate() {
    run(saveMembership(user.id, { active: true }), () => showToast(`${user.name} can sign in again`));
  }

  return <Button icon={UserCheck} isBusy={isBusy} label="Reactivate" onPress={onReactivate} variant="secondary" />;
}

// What an admin can do about someone else's way in.
export default function AccessActions({ user }) {
  if (!user.active) return <ReactivateButton user={user} />;

  return (
    <>
      <ResetCodeButton user={user} />
      <DeactivateButton user={user} />
    </>
  );
}
