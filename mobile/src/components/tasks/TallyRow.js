import { activityNoun } from "@fieldpace/rules/goals/activityNoun";
import { numberText } from "@fieldpace/rules/money";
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
export default function TallyRow({ tally, count, isPartial, showsOwner }) {
  const { ownerId, activityTypeId } = tally;
  const { askToRecount } = useTaskActions();
  const isMine = useSelector(selectMyId) === ownerId;
  const owner = useSelector(selectUsersById)[ownerId];
  const typeName = useSelector(selectActivityTypesById)[activityTypeId]?.name ?? tally.title;
  const figure = `${numberText(count)}${isPartial ? "+" : ""}`;

  return (
    <MenuRow
      accessibilityHint={isMine ? "Corrects the count" : undefined}
      detail={showsOwner && owner?.name}
      isAction
      leading={<Tally5 color={tones.success.text} size={22} style={styles.icon} />}
      onPress={isMine ? () => askToRecount(tally) : undefined}
      title={`${figure} ${activityNoun(typeName, count)} logged`}
      trailing={isMine && <Pencil color={colors.secondary} size={16} />}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginHorizontal: 3 }
});
