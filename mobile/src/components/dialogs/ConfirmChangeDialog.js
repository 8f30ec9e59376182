import { useAction } from "../../hooks/useAction";
import ConfirmDialog from "./ConfirmDialog";

// Asks before a change that takes something away, and stays open until the server has made it. `change` is its thunk.
export default function ConfirmChangeDialog({ change, onClose, ...dialogProps }) {
  const { run, isBusy } = useAction();
  return (
    <ConfirmDialog
      isBusy={isBusy}
      isDestructive
      onClose={onClose}
      onConfirm={() => run(change, onClose)}
      {...dialogProps}
    />
  );
}
