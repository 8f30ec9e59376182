import { groupRows } from "@fieldpace/rules/rows";
import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { selectOverseenAgents } from "../../../store/accounts/memberSelectors";
import { selectTeams } from "../../../store/records/organizationSelectors";
import { selectMyId } from "../../../store/session/sessionSlice";
import { namedOption } from "../../../utils/options";
import ChipRow from "../../basics/ChipRow";
import OwnerField from "../../forms/OwnerField";
import FieldFrame from "../../forms/parts/FieldFrame";
import RowGroup from "../../rows/RowGroup";

function groupsOf(myId, agents, teams) {
  const idsOf = (users) => users.map((user) => user.id);
  const agentsByTeam = groupRows(agents, "teamId");
  const teamGroups = teams.map((team) => ({ ...namedOption(team), ids: idsOf(agentsByTeam.get(team.id) ?? []) }));
  const groups = [
    { value: "me", label: "Just me", ids: [myId] },
    { value: "agents", label: "All agents", ids: idsOf(agents) },
    ...teamGroups.filter(({ ids }) => ids.length < agents.length)
  ];
  return groups.filter(({ ids }) => ids.length > 0);
}

// For a new goal. A whole team takes one tap, and the row below picks people one by one.
export default function OwnersField({ form }) {
  const myId = useSelector(selectMyId);
  const teams = useSelector(selectTeams);
  const agents = useSelector(selectOverseenAgents);
  const ownerIds = useWatch({ control: form.control, name: "owners" });

  const groups = groupsOf(myId, agents, teams);
  const chosen = groups.find(({ ids }) => ids.length === ownerIds.length && ids.every((id) => ownerIds.includes(id)));
  const onGroup = (value) => form.change("owners", groups.find((group) => group.value === value).ids);

  return (
    <FieldFrame
      hint={ownerIds.length > 1 && `Each of these ${ownerIds.length} people gets a goal of their own`}
      label="Who it is for"
    >
      {agents.length > 0 && <ChipRow onChange={onGroup} options={groups} scrolls value={chosen?.value} />}
      <RowGroup>
        <OwnerField form={form} isMultiple name="owners" />
      </RowGroup>
    </FieldFrame>
  );
}
