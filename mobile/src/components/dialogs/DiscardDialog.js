import ConfirmDialog from "./ConfirmDialog";

export default function DiscardDialog({ onDiscard, onKeep }) {
  return (
    <ConfirmDialog
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      message="What you entered here has not been saved."
      onClose={onKeep}
      onConfirm={onDiscard}
      title="Discard your changes?"
    />
  );
}
