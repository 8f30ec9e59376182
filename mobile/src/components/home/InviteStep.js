import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useSelector } from "react-redux";
import { selectMayInvite, selectOverseenAgents } from "../../store/accounts/memberSelectors";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";

// The next step for an admin or manager who has no agents yet.
export default function InviteStep() {
  const navigation = useNavigation();
  const mayInvite = useSelector(selectMayInvite);
  const hasAgents = useSelector(selectOverseenAgents).length > 0;
  if (!mayInvite || hasAgents) return null;

  return (
    <RowGroup>
      <MenuRow
        detail="Share a code, and follow their progress from Team"
        icon={UserPlus}
        onPress={() => navigation.navigate("Invites")}
        title="Invite your agents"
      />
    </RowGroup>
  );
}
