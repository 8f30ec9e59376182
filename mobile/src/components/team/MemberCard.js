import { useNavigation } from "@react-navigation/native";
import { StyleSheet, Text } from "react-native";
import { useSelector } from "react-redux";
import { textStyles, tones } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import Badge from "../basics/Badge";
import Card from "../basics/Card";
import PercentBar from "../charts/PercentBar";
import { lastActiveText, paceTone } from "./paceText";
import PersonLine from "./PersonLine";

// `person` is one row of the team overview.
export default function MemberCard({ person }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { userId, name, role, goalCount, onPaceCount } = person;
  const tone = paceTone(person);

  return (
    <Card onPress={() => navigation.navigate("AgentView", { userId })}>
      <PersonLine detail={lastActiveText(person, today)} name={name}>
        <Badge label={goalCount > 0 ? `${onPaceCount} of ${goalCount} on pace` : "No goals"} tone={tone} />
      </PersonLine>
      {goalCount > 0 && <PercentBar elapsedPercent={person.elapsedPercent} percent={person.attainment} tone={tone} />}
      {person.isIdle && role === "agent" && (
        <Text style={[textStyles.meta, styles.idle]}>No activity for {person.idleWorkdays} workdays</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  idle: { fontWeight: "700", color: tones.danger.text }
});
