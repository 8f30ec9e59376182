import { useState } from "react";
import { useSelector } from "react-redux";
import DropdownChip from "../../components/basics/DropdownChip";
import SectionTitle from "../../components/basics/SectionTitle";
import FilterRow from "../../components/layout/FilterRow";
import HeaderAction from "../../components/layout/HeaderAction";
import ListPage from "../../components/layout/ListPage";
import LeaverCard from "../../components/team/LeaverCard";
import MemberCard from "../../components/team/MemberCard";
import NoLongerOverseen from "../../components/team/NoLongerOverseen";
import TeamSummary from "../../components/team/TeamSummary";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { selectOverseenUsers } from "../../store/records/organizationSelectors";
import { selectTeamScopes } from "../../store/reports/scopeSelectors";
import { teamLines } from "../../store/reports/teamLines";
import { selectMyId } from "../../store/session/sessionSlice";

const kindOf = (line) => line.kind;

function renderLine({ item: line }) {
  if (line.kind === "heading") return <SectionTitle note={line.note} title={line.title} />;
  return line.kind === "member" ? <MemberCard person={line.person} /> : <LeaverCard user={line.user} />;
}

export default function TeamScreen({ navigation }) {
  const myId = useSelector(selectMyId);
  const overseen = useSelector(selectOverseenUsers);
  const scopes = useSelector(selectTeamScopes);
  const [chosenScope, setChosenScope] = useState(null);
  const scope = scopes.find(({ value }) => value === chosenScope) ?? scopes[0];
  const answer = useServerAnswer(scope ? "/team-overview" : null, { scope: scope?.value });
  if (!scope) return <NoLongerOverseen title="You no longer manage a team" />;

  const people = answer.data?.people.filter((person) => person.userId !== myId);
  const leavers = overseen.filter((user) => !user.active && (!scope.teamId || user.teamId === scope.teamId));
  const header = (
    <>
      {scopes.length > 1 && (
        <FilterRow>
          <DropdownChip onChange={setChosenScope} options={scopes} title="Show" value={scope.value} />
        </FilterRow>
      )}
      {people && <TeamSummary agents={people.filter((person) => person.role === "agent")} name={scope.name} />}
    </>
  );

  return (
    <>
      <HeaderAction label="Invite" onPress={() => navigation.navigate("Invites")} />
      <ListPage
        data={people ? teamLines(people, leavers) : []}
        getItemType={kindOf}
        header={header}
        list={answer}
        renderItem={renderLine}
      />
    </>
  );
}
