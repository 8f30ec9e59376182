import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, radii, textStyles } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { selectStagesById, selectUsersById } from "../../store/records/organizationSelectors";
import { momentText } from "../../utils/dateText";
import Card from "../basics/Card";
import { dotted } from "../../utils/dotted";
import ProspectSection from "./ProspectSection";

function Move({ move, isLatest, isLast }) {
  const today = useSelector(selectToday);
  const stageName = useSelector(selectStagesById)[move.toStageId]?.name;
  const moverName = useSelector(selectUsersById)[move.byUserId]?.name;

  return (
    <View accessible style={styles.move}>
      <View style={styles.rail}>
        <View style={[styles.dot, isLatest && styles.latestDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !isLast && styles.wordsWithGap]}>
        <Text style={textStyles.strong}>{`${move.fromStageId ? "Moved to" : "Added to"} ${stageName}`}</Text>
        <Text style={textStyles.meta}>{dotted(momentText(move.at, today), moverName)}</Text>
      </View>
    </View>
  );
}

export default function StageHistory({ list }) {
  return (
    <ProspectSection emptyText="It has not moved since it was added." list={list} title="Stage history">
      {(moves) => (
        <Card style={styles.card}>
          {moves.map((move, index) => (
            <Move key={move.id} isLast={index === moves.length - 1} isLatest={index === 0} move={move} />
          ))}
        </Card>
      )}
    </ProspectSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  move: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center", gap: 4, width: 26, paddingTop: 4 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.chipBorder },
  latestDot: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.track },
  words: { flex: 1, gap: 2 },
  wordsWithGap: { paddingBottom: 14 }
});
