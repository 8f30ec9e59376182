import { foldText } from "@fieldpace/rules/search";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useSelector } from "react-redux";
import SearchBox from "../../components/basics/SearchBox";
import EmptyState from "../../components/feedback/EmptyState";
import HeaderAction from "../../components/layout/HeaderAction";
import HeaderTitle from "../../components/layout/HeaderTitle";
import ListPage from "../../components/layout/ListPage";
import PinnedBar from "../../components/layout/PinnedBar";
import IdentityCard from "../../components/settings/IdentityCard";
import { placementText } from "../../components/settings/teamText";
import { selectMe, selectOverseenUsers, selectTeams, selectUsers } from "../../store/records/organizationSelectors";

function activeFirst(first, second) {
  return Number(second.active) - Number(first.active);
}

export default function MembersScreen({ navigation }) {
  const isAdmin = useSelector(selectMe).role === "admin";
  const users = useSelector(isAdmin ? selectUsers : selectOverseenUsers);
  const teams = useSelector(selectTeams);
  const [query, setQuery] = useState("");

  const wanted = foldText(query);
  const matches = users.filter((user) =>
    foldText(`${user.name} ${user.email} ${placementText(user, teams)}`).includes(wanted)
  );
  const onInvite = () => navigation.navigate("Invites");

  function renderUser({ item: user }) {
    const onOpen = () => navigation.navigate("Member", { userId: user.id });
    return <IdentityCard detail={placementText(user, teams)} onPress={onOpen} user={user} />;
  }

  const empty = query ? (
    <EmptyState actionLabel="Clear search" icon={SearchX} onAction={() => setQuery("")} title="No matches" />
  ) : (
    <EmptyState actionLabel="Invite agents" icon={Users} onAction={onInvite} title="No agents yet" />
  );

  return (
    <>
      <HeaderTitle title={isAdmin ? "Users and roles" : "Your agents"} />
      <HeaderAction label="Invite" onPress={onInvite} />
      <PinnedBar>
        <SearchBox onChangeText={setQuery} placeholder="Name, email or team" value={query} />
      </PinnedBar>
      <ListPage data={matches.sort(activeFirst)} empty={empty} renderItem={renderUser} />
    </>
  );
}
