import Users from "lucide-react-native/icons/users";
import { useSelector } from "react-redux";
import Badge from "../../components/basics/Badge";
import EmptyState from "../../components/feedback/EmptyState";
import HeaderAction from "../../components/layout/HeaderAction";
import ScrollPage from "../../components/layout/ScrollPage";
import MenuRow from "../../components/rows/MenuRow";
import RowGroup from "../../components/rows/RowGroup";
import { namesText } from "../../components/settings/teamText";
import { useRefresh } from "../../hooks/useRefresh";
import { selectActiveAgents, selectActiveLeaders } from "../../store/accounts/memberSelectors";
import { selectTeams } from "../../store/records/organizationSelectors";
import { countText } from "../../utils/countText";

function TeamRow({ team, onPress }) {
  const agents = useSelector(selectActiveAgents).filter(({ teamId }) => teamId === team.id);
  const managers = useSelector(selectActiveLeaders).filter(({ id }) => team.managerIds.includes(id));
  const size = countText(agents.length, "agent");
  const hasManager = managers.length > 0;

  return (
    <MenuRow
      detail={hasManager ? `${size} · managed by ${namesText(managers)}` : size}
      icon={Users}
      onPress={onPress}
      title={team.name}
      trailing={!hasManager && <Badge label="No manager" tone="warning" />}
    />
  );
}

export default function TeamsScreen({ navigation }) {
  const teams = useSelector(selectTeams);
  const refresh = useRefresh();
  const openEditor = (id) => navigation.navigate("TeamEditor", { id });

  return (
    <ScrollPage {...refresh}>
      <HeaderAction label="Add" onPress={() => openEditor()} />
      <RowGroup>
        {teams.map((team) => (
          <TeamRow key={team.id} onPress={() => openEditor(team.id)} team={team} />
        ))}
      </RowGroup>
      {teams.length === 0 && (
        <EmptyState
          actionLabel="Create a team"
          icon={Users}
          message="A team's managers see its agents' goals, tasks, pipeline and reports. As an admin, you see everyone's."
          onAction={() => openEditor()}
          title="No teams yet"
        />
      )}
    </ScrollPage>
  );
}
