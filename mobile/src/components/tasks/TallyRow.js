import { activityNoun } from "@fieldpace/rules/goals/activityNoun";
import { numberText } from "@fieldpace/rules/money";
import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Tally5 from "lucide-react-native/icons/tally-5";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { colors, tones } from "../../constants/theme";
import { selectActivityTypesById, selectUsersById } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import MenuRow from "../rows/MenuRow";
import { useTaskActions } from "./useTaskActions";

// One person's tallies of one type on one day, as one line: "40 calls logged". `tally` is any one of them.
export default function TallyRow({ tally, count, isPartial, showsOwner, isReadOnly }) {
  const { ownerId, activityTypeId, completedOn } = tally;
  const navigation = useNavigation();
  const { askToRecount } = useTaskActions();
  const isMine = useSelector(selectMyId) === ownerId;
  const owner = useSelector(selectUsersById)[ownerId];
  const typeName = useSelector(selectActivityTypesById)[activityTypeId]?.name ?? tally.title;
  const figure = `${numberText(count)}${isPartial ? "+" : ""}`;

  function openEachTally() {
    const filter = { ownerId, activityTypeId, completedFrom: completedOn, completedTo: completedOn, isTally: true };
    navigation.push("TaskResults", { title: typeName, filter, isReadOnly });
  }

  return (
    <MenuRow
      accessibilityHint={isMine ? "Corrects the count" : "Lists each one"}
      detail={showsOwner && owner?.name}
      isAction={isMine}
      leading={<Tally5 color={tones.success.text} size={22} style={styles.icon} />}
      onPress={isMine ? () => askToRecount(tally) : openEachTally}
      title={`${figure} ${activityNoun(typeName, count)} logged`}
      trailing={isMine && <Pencil color={colors.secondary} size={16} />}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginHorizontal: 3 }
});
