import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { useSelector } from "react-redux";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { selectOverseenAgents } from "../../store/accounts/memberSelectors";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";
import { attentionText, teamPaceText } from "../team/paceText";

// How a leader's agents are doing, in one row that opens Team.
export default function TeamGlance() {
  const navigation = useNavigation();
  const hasAgents = useSelector(selectOverseenAgents).length > 0;
  const { data } = useServerAnswer(hasAgents ? "/team-overview" : null, { scope: "team" });
  if (!hasAgents) return null;

  const agents = data?.people.filter((person) => person.role === "agent") ?? [];

  return (
    <RowGroup>
      <MenuRow
        detail={attentionText(agents) ?? "See each agent's goals and last activity"}
        icon={Users}
        onPress={() => navigation.navigate("Team")}
        title={agents.length > 0 ? teamPaceText(agents) : "Your agents"}
      />
    </RowGroup>
  );
}
