import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { countText } from "../../utils/countText";
import Card from "../basics/Card";
import SectionTitle from "../basics/SectionTitle";
import GoalRing from "./GoalRing";

// More would push today's tasks out of sight.
const MOST_RINGS = 6;

export default function GoalRings({ trackedGoals, isReadOnly }) {
  const navigation = useNavigation();
  const hiddenCount = trackedGoals.length - MOST_RINGS;

  return (
    <>
      <SectionTitle
        actionLabel="See all"
        note={hiddenCount > 0 && countText(hiddenCount, "more goal")}
        onAction={() => navigation.navigate("Goals")}
        title="Goals"
      />
      <Card style={styles.rings}>
        {trackedGoals.slice(0, MOST_RINGS).map((tracked) => (
          <GoalRing key={tracked.goal.id} isReadOnly={isReadOnly} tracked={tracked} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, rowGap: 16, paddingHorizontal: 4 }
});
