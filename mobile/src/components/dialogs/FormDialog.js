import { useState } from "react";
import Button from "../basics/Button";
import FormError from "../forms/FormError";
import Dialog from "./Dialog";
import DiscardDialog from "./DiscardDialog";

export default function FormDialog({ form, title, message, saveLabel, closeLabel = "Cancel", onClose, children }) {
  const [isAsking, setIsAsking] = useState(false);

  // The close button is a clear answer. A tap outside may have been a slip.
  return (
    <>
      <Dialog message={message} onClose={form.isDirty ? () => setIsAsking(true) : onClose} title={title}>
        {children}
        <FormError form={form} />
        <Button isBusy={form.isSaving} label={saveLabel} onPress={form.save} />
        <Button label={closeLabel} onPress={onClose} variant="quiet" />
      </Dialog>
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setIsAsking(false)} />}
    </>
  );
}
