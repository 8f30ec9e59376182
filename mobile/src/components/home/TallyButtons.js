import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Phone from "lucide-react-native/icons/phone";
import Reply from "lucide-react-native/icons/reply";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { spacing } from "../../constants/theme";
import { selectActivityTypes } from "../../store/records/organizationSelectors";
import Button from "../basics/Button";
import { useTally } from "./useTally";

const KIND_ICONS = { call: Phone, meeting: Users, followUp: Reply, referral: UserPlus };
const TYPES_WITHOUT_GOALS = 3;
const LONG_PRESS = [{ name: "longpress", label: "Log several, or an earlier day's" }];

function typesToOffer(activityTypes, goals) {
  const current = activityTypes.filter((type) => !type.archived);
  const inGoals = current.filter((type) => goals.some((goal) => goal.activityTypeId === type.id));
  return inGoals.length > 0 ? inGoals : current.slice(0, TYPES_WITHOUT_GOALS);
}

export default function TallyButtons({ goals }) {
  const navigation = useNavigation();
  const activityTypes = useSelector(selectActivityTypes);
  const tally = useTally();
  const logSeveral = (type) => navigation.navigate("LogActivity", { activityTypeId: type.id });

  return (
    <View style={styles.row}>
      {typesToOffer(activityTypes, goals).map((type) => (
        <Button
          key={type.id}
          accessibilityActions={LONG_PRESS}
          icon={KIND_ICONS[type.kind] ?? Check}
          label={`+1 ${type.name}`}
          onAccessibilityAction={() => logSeveral(type)}
          onLongPress={() => logSeveral(type)}
          onPress={() => tally(type, 1)}
          style={styles.button}
          variant="dark"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.betweenChips, marginTop: 4 },
  button: { flexGrow: 1, maxWidth: "100%", gap: 5, paddingHorizontal: 6 }
});
