import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing, surfaces } from "../../constants/theme";
import SectionTitle from "../basics/SectionTitle";
import GoalRing from "./GoalRing";

// Each ring is a canvas of its own, and the Goals tab has the rest.
const MOST_RINGS = 6;
const RINGS_IN_SIGHT = 3;
const USUAL_RING_WIDTH = 104;

// One row, however many goals there are, so that today's tasks stay in sight.
export default function GoalRings({ trackedGoals, isReadOnly }) {
  const navigation = useNavigation();
  const shown = trackedGoals.slice(0, MOST_RINGS);
  const rowWidth = useWindowDimensions().width - 2 * (spacing.gutter + surfaces.card.borderWidth);
  const leastWidth = Math.min(USUAL_RING_WIDTH, Math.floor(rowWidth / RINGS_IN_SIGHT));

  return (
    <>
      <SectionTitle
        actionLabel={trackedGoals.length > RINGS_IN_SIGHT ? `See all ${trackedGoals.length}` : "See all"}
        onAction={() => navigation.navigate("Goals")}
        title="Goals"
      />
      <View style={[surfaces.card, styles.card]}>
        <ScrollView
          alwaysBounceHorizontal={false}
          contentContainerStyle={styles.row}
          horizontal
          showsHorizontalScrollIndicator={false}
        >
          {shown.map((tracked) => (
            <GoalRing key={tracked.goal.id} isReadOnly={isReadOnly} leastWidth={leastWidth} tracked={tracked} />
          ))}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  row: { flexGrow: 1, paddingVertical: spacing.card }
});
