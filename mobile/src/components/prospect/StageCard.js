import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { colors, radii, spacing, surfaces, tones } from "../../constants/theme";
import { editRecord } from "../../store/edits/editThunks";
import { selectStages } from "../../store/records/organizationSelectors";
import { offeredOptions } from "../../utils/options";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import { showToast } from "../feedback/toasts";
import ValueRow from "../rows/ValueRow";
import { useStageQuestion } from "./useStageQuestion";

const TRACK_COLORS = { open: colors.accent, won: tones.success.text, lost: colors.track };

// One step for each open stage and one for the win.
function StageTrack({ stage, stages }) {
  const steps = stages.filter((each) => each.kind === "open" && !each.archived);
  const reached = [...steps.map((step) => step.order <= stage.order), stage.kind === "won"];

  return (
    <View aria-hidden pointerEvents="none" style={styles.track}>
      {reached.map((isReached, index) => (
        <View key={index} style={[styles.step, isReached && { backgroundColor: TRACK_COLORS[stage.kind] }]} />
      ))}
    </View>
  );
}

export default function StageCard({ prospect, stage, sales, isReadOnly }) {
  const dispatch = useDispatch();
  const stages = useSelector(selectStages);
  const stageQuestion = useStageQuestion(sales);
  const [isChoosing, setIsChoosing] = useState(false);

  async function onMove(stageId) {
    if (stageId === stage.id) return;

    const moved = await dispatch(editRecord("pipelineItems", prospect, { stageId }));
    if (moved && !stageQuestion.ask(moved, stage.id))
      showToast(`Moved to ${stages.find(({ id }) => id === stageId).name}`);
  }

  return (
    <View style={surfaces.card}>
      <ValueRow
        label="Stage"
        onPress={isReadOnly ? undefined : () => setIsChoosing(true)}
        style={[surfaces.row, styles.row]}
        value={stage.name}
      />
      <StageTrack stage={stage} stages={stages} />
      {isChoosing && (
        <ChoiceDialog
          onChange={onMove}
          onClose={() => setIsChoosing(false)}
          options={offeredOptions(stages, stage.id)}
          title="Move to"
          value={stage.id}
        />
      )}
      {stageQuestion.dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  // The track lies over the foot of the row, so that a tap on it opens the stages too.
  row: { paddingTop: spacing.card, paddingBottom: 28 },
  track: {
    position: "absolute",
    right: spacing.card,
    bottom: spacing.card,
    left: spacing.card,
    flexDirection: "row",
    gap: 4
  },
  step: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.track }
});
