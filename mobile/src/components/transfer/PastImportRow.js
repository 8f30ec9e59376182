import { DAYS_TO_RESTORE } from "@fieldpace/rules/limits";
import { numberText } from "@fieldpace/rules/money";
import { useState } from "react";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { selectUsersById } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import { undoImport } from "../../store/transfer/importThunks";
import { countText } from "../../utils/countText";
import { momentText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import Badge from "../basics/Badge";
import Button from "../basics/Button";
import ConfirmChangeDialog from "../dialogs/ConfirmChangeDialog";
import MenuRow from "../rows/MenuRow";

function UndoDialog({ past: { id, remaining, edited }, onClose }) {
  const editedText = edited > 0 ? `, including ${numberText(edited)} changed since` : "";
  const message =
    `This deletes ${countText(remaining, "prospect")}${editedText}. Tasks and sales are kept, and each prospect ` +
    `can be restored from Recently deleted for ${DAYS_TO_RESTORE} days.`;

  return (
    <ConfirmChangeDialog
      change={undoImport(id)}
      confirmLabel="Undo import"
      message={message}
      onClose={onClose}
      title="Undo this import?"
    />
  );
}

export default function PastImportRow({ past }) {
  const { userId, imported, remaining, createdAt, undoneAt } = past;
  const [isAsking, setIsAsking] = useState(false);
  const today = useSelector(selectToday);
  const importerName = useSelector((state) => userId !== selectMyId(state) && selectUsersById(state)[userId]?.name);
  const fileName = past.fileName || "Unnamed file";
  const stillThere = undoneAt && remaining > 0 && `${numberText(remaining)} still in use`;
  const undoButton = (
    <Button aria-label={`Undo ${fileName}`} label="Undo" onPress={() => setIsAsking(true)} variant="link" />
  );

  return (
    <>
      <MenuRow
        detail={dotted(countText(imported, "prospect"), stillThere, importerName, momentText(createdAt, today))}
        title={fileName}
        trailing={undoneAt ? <Badge label="Undone" tone="neutral" /> : undoButton}
      />
      {isAsking && <UndoDialog onClose={() => setIsAsking(false)} past={past} />}
    </>
  );
}
