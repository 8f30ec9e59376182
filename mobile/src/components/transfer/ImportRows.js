import { canNameProspects } from "@fieldpace/rules/importMapping";
import { numberText } from "@fieldpace/rules/money";
import Columns3 from "lucide-react-native/icons/columns-3";
import CopyCheck from "lucide-react-native/icons/copy-check";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { spacing, textStyles } from "../../constants/theme";
import { selectStagesById, selectUsersById } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import { selectOwnerOptions } from "../../store/transfer/transferSelectors";
import { dotted } from "../../utils/dotted";
import SectionTitle from "../basics/SectionTitle";
import EmptyState from "../feedback/EmptyState";
import Notice from "../feedback/Notice";
import FirstFew from "../layout/FirstFew";
import AmountLine from "../rows/AmountLine";
import RowGroup from "../rows/RowGroup";
import { previewNotes } from "./previewNotes";

function ProspectPreview({ prospect }) {
  const { prospectName, company, phone, email, productType, expectedValue, notes, stageId, ownerId } = prospect;
  const stageName = useSelector((state) => selectStagesById(state)[stageId]?.name);
  const ownerName = useSelector((state) => ownerId !== selectMyId(state) && selectUsersById(state)[ownerId]?.name);

  return (
    <View accessible style={styles.prospect}>
      <AmountLine
        amount={expectedValue || null}
        detail={dotted(ownerName, stageName, company, productType)}
        title={prospectName}
      />
      {phone || email ? <Text style={textStyles.body}>{dotted(phone, email)}</Text> : null}
      {notes ? (
        <Text numberOfLines={2} style={textStyles.secondary}>
          {notes}
        </Text>
      ) : null}
    </View>
  );
}

function Assumptions({ preview, onMatch }) {
  const { stageId, ownerId } = preview;
  const stageName = useSelector((state) => selectStagesById(state)[stageId]?.name);
  const ownerName = useSelector((state) =>
    ownerId === selectMyId(state) ? "you" : selectUsersById(state)[ownerId]?.name
  );
  const canChooseOwners = useSelector(selectOwnerOptions).length > 1;

  return previewNotes(preview, { stageName, ownerName, canChooseOwners }).map(({ tone, message, isFinal }) => (
    <Notice key={message} actionLabel="Change" message={message} onAction={isFinal ? undefined : onMatch} tone={tone} />
  ));
}

export default function ImportRows({ preview, onShow }) {
  const { rows, counts, mapping, problems } = preview;

  if (!canNameProspects(mapping)) {
    return (
      <EmptyState
        actionLabel="Match columns"
        icon={Columns3}
        message={problems[0].message}
        onAction={() => onShow("matching")}
        title="Where are the names?"
        tone="warning"
      />
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        actionLabel="See each row"
        icon={CopyCheck}
        message={counts.skipped === 0 ? "Every row is already in the pipeline." : "No row can be added as it is."}
        onAction={() => onShow("problems")}
        title="Nothing new in this file"
        tone="neutral"
      />
    );
  }
  return (
    <>
      <Assumptions onMatch={() => onShow("matching")} preview={preview} />
      <SectionTitle
        note={counts.imported > rows.length ? `First ${rows.length} of ${numberText(counts.imported)}` : undefined}
        title="As they will be saved"
      />
      <FirstFew count={10} items={rows} noun="prospects">
        {(shown) => (
          <RowGroup>
            {shown.map((prospect) => (
              <ProspectPreview key={prospect.row} prospect={prospect} />
            ))}
          </RowGroup>
        )}
      </FirstFew>
    </>
  );
}

const styles = StyleSheet.create({
  prospect: { gap: 3, padding: spacing.card }
});
