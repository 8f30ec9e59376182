import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useSelector } from "react-redux";
import { selectViewer } from "../../store/records/organizationSelectors";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";

// The next step for an admin who is still alone in their organization.
export default function InviteStep() {
  const navigation = useNavigation();
  const { role, overseenIds } = useSelector(selectViewer);
  if (role !== "admin" || overseenIds.length > 0) return null;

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
