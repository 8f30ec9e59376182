import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import { useSelector } from "react-redux";
import AccessActions from "../../components/admin/AccessActions";
import Button from "../../components/basics/Button";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import LoadingState from "../../components/feedback/LoadingState";
import Notice from "../../components/feedback/Notice";
import HeaderAction from "../../components/layout/HeaderAction";
import ScrollPage from "../../components/layout/ScrollPage";
import PersonDetails from "../../components/settings/PersonDetails";
import { teamsManagedBy } from "../../components/settings/teamText";
import { useRefresh } from "../../hooks/useRefresh";
import { selectTeams, selectUsersById, selectViewer } from "../../store/records/organizationSelectors";

export default function MemberScreen({ navigation, route }) {
  const { userId } = route.params;
  const user = useSelector(selectUsersById)[userId];
  const viewer = useSelector(selectViewer);
  const teams = useSelector(selectTeams);
  const refresh = useRefresh();

  // Users are never deleted, so this one is missing only while the phone reloads its cache.
  if (!user) return <LoadingState />;

  const isAdmin = viewer.role === "admin";
  const needsTeam = user.active && user.role === "manager" && teamsManagedBy(user, teams).length === 0;

  return (
    <ScrollPage {...refresh}>
      {isAdmin && <HeaderAction label="Edit" onPress={() => navigation.navigate("MemberEditor", { userId })} />}
      <ConnectionNotice />
      <PersonDetails user={user} />
      {isAdmin && needsTeam && (
        <Notice
          actionLabel="Open Teams"
          message="A manager sees agents only once a team lists them."
          onAction={() => navigation.navigate("Teams")}
        />
      )}
      {!user.active && <Notice message="Their past work stays in reports. Hand over whatever is still open." />}
      {viewer.overseenIds.includes(userId) && (
        <Button
          icon={ArrowRightLeft}
          label="Hand over open work"
          onPress={() => navigation.navigate("Handover", { userId })}
          variant={user.active ? "secondary" : "main"}
        />
      )}
      {isAdmin && userId !== viewer.id && <AccessActions user={user} />}
    </ScrollPage>
  );
}
