import CloudCheck from "lucide-react-native/icons/cloud-check";
import { useState } from "react";
import { Text, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/basics/Button";
import Card from "../../components/basics/Card";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog";
import EmptyState from "../../components/feedback/EmptyState";
import Notice from "../../components/feedback/Notice";
import FieldList from "../../components/history/FieldList";
import HeaderAction from "../../components/layout/HeaderAction";
import ListPage from "../../components/layout/ListPage";
import { textStyles } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { dismissNotSaved } from "../../store/edits/editThunks";
import { selectNotSaved } from "../../store/edits/queueSlice";
import { countText } from "../../utils/countText";
import { momentText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import { RECORD_NOUNS } from "../../utils/recordLabel";

const ATTEMPTS = { add: "Adding", edit: "Changing", remove: "Deleting", restore: "Restoring" };

// An edit that the phone's storage damaged has no action, collection or time.
function DroppedEdit({ edit, onDismiss }) {
  const today = useSelector(selectToday);

  return (
    <Card>
      <View>
        <Text role="heading" style={textStyles.cardTitle}>
          {edit.label}
        </Text>
        {edit.action && (
          <Text style={textStyles.meta}>
            {dotted(
              `${ATTEMPTS[edit.action]} this ${RECORD_NOUNS[edit.collection]}`,
              momentText(edit.updatedAt, today)
            )}
          </Text>
        )}
      </View>
      <Notice message={edit.refusal} tone="danger" />
      <FieldList values={edit.changes} />
      <Button aria-label={`Dismiss ${edit.label}`} label="Dismiss" onPress={onDismiss} variant="secondary" />
    </Card>
  );
}

export default function NotSavedScreen() {
  const dispatch = useDispatch();
  const edits = useSelector(selectNotSaved);
  const [toDismiss, setToDismiss] = useState(null);

  function onConfirm() {
    setToDismiss(null);
    for (const { key } of toDismiss) dispatch(dismissNotSaved(key));
  }

  return (
    <>
      {edits.length > 1 && <HeaderAction label="Dismiss all" onPress={() => setToDismiss(edits)} />}
      <ListPage
        data={[...edits].reverse()}
        empty={
          <EmptyState
            icon={CloudCheck}
            message="A change that the server refuses is kept here."
            title="Nothing to review"
          />
        }
        header={
          edits.length > 0 && (
            <Text style={textStyles.secondary}>
              These changes did not go through. Press and hold what you entered to copy it.
            </Text>
          )
        }
        keyExtractor={(edit) => edit.key}
        renderItem={({ item }) => <DroppedEdit edit={item} onDismiss={() => setToDismiss([item])} />}
      />
      {toDismiss && (
        <ConfirmDialog
          cancelLabel="Keep"
          confirmLabel="Dismiss"
          isDestructive
          message="What you entered is removed from this phone."
          onClose={() => setToDismiss(null)}
          onConfirm={onConfirm}
          title={`Dismiss ${countText(toDismiss.length, "change")}?`}
        />
      )}
    </>
  );
}
