import Button from "../basics/Button";
import Dialog from "./Dialog";

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isBusy,
  onConfirm,
  ...dialogProps
}) {
  return (
    <Dialog closeLabel={cancelLabel} {...dialogProps}>
      <Button
        isBusy={isBusy}
        label={confirmLabel}
        onPress={onConfirm}
        variant={isDestructive ? "destructive" : "main"}
      />
    </Dialog>
  );
}
