import { sumOf } from "@fieldpace/rules/rows";
import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Target from "lucide-react-native/icons/target";
import UserPlus from "lucide-react-native/icons/user-plus";
import { Text } from "react-native";
import { useSelector } from "react-redux";
import { textStyles } from "../../constants/theme";
import { selectOverseenAgents } from "../../store/accounts/memberSelectors";
import { dotted } from "../../utils/dotted";
import Button from "../basics/Button";
import SummaryCard from "../basics/SummaryCard";
import EmptyState from "../feedback/EmptyState";
import { teamPaceText } from "./paceText";

function detailsText(agents) {
  const idleCount = agents.filter((agent) => agent.isIdle).length;
  const withGoals = agents.filter((agent) => agent.goalCount > 0);
  if (withGoals.length === 0) return "A goal gives each agent a number for the day";

  const aimlessCount = agents.length - withGoals.length;
  return dotted(
    `Goals ${Math.floor(sumOf(withGoals, "attainment") / withGoals.length)}% done on average`,
    idleCount > 0 && `${idleCount} inactive`,
    aimlessCount > 0 && `${aimlessCount} with no goal`
  );
}

export default function TeamSummary({ name, agents }) {
  const navigation = useNavigation();
  const firstToReview = useSelector(selectOverseenAgents).find(({ id }) => agents.some(({ userId }) => userId === id));

  if (agents.length === 0) {
    return (
      <EmptyState
        actionLabel="Invite agents"
        icon={UserPlus}
        message="Share an invite code. Each agent who joins shows here, with their goals and last activity."
        onAction={() => navigation.navigate("Invites")}
        title="No agents yet"
      />
    );
  }

  const idsWithoutGoal = agents.filter((agent) => agent.goalCount === 0).map((agent) => agent.userId);
  const onSetGoal = () => navigation.navigate("GoalEditor", { defaults: { ownerIds: idsWithoutGoal } });
  const onReview = () => navigation.navigate("OneOnOne", { userId: firstToReview.id });

  return (
    <SummaryCard
      corner={firstToReview && <Button icon={MessagesSquare} label="One-on-ones" onPress={onReview} variant="dark" />}
      tag={name}
    >
      <Text style={textStyles.summaryTitle}>{teamPaceText(agents)}</Text>
      <Text style={textStyles.summaryMeta}>{detailsText(agents)}</Text>
      {idsWithoutGoal.length > 0 && <Button icon={Target} label="Set them a goal" onPress={onSetGoal} variant="dark" />}
    </SummaryCard>
  );
}
