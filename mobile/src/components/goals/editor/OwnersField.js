import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { selectOverseenUsers, selectTeams } from "../../../store/records/organizationSelectors";
import { selectMyId } from "../../../store/session/sessionSlice";
import ChipRow from "../../basics/ChipRow";
import FieldFrame from "../../forms/parts/FieldFrame";
import OwnerField from "../../forms/OwnerField";
import RowGroup from "../../rows/RowGroup";

function groupsOf(myId, agents, teams) {
  const group = (value, label, members) => ({ value, label, ids: members.map((member) => member.id) });
  const hasMembers = ({ ids }) => ids.length > 0;
  const byTeam = teams
    .map((team) =>
      group(
        team.id,
        team.name,
        agents.filter((agent) => agent.teamId === team.id)
      )
    )
    .filter(hasMembers);

  return [
    { value: "me", label: "Just me", ids: [myId] },
    group("agents", "All agents", agents),
    ...byTeam.filter(({ ids }) => ids.length < agents.length)
  ].filter(hasMembers);
}

// For a new goal. A whole team takes one tap, and the row below picks people one by one.
export default function OwnersField({ form }) {
  const myId = useSelector(selectMyId);
  const teams = useSelector(selectTeams);
  const agents = useSelector(selectOverseenUsers).filter((user) => user.active && user.role === "agent");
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
