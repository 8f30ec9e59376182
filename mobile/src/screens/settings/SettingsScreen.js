import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Bell from "lucide-react-native/icons/bell";
import Building from "lucide-react-native/icons/building";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import Funnel from "lucide-react-native/icons/funnel";
import KeyRound from "lucide-react-native/icons/key-round";
import Tags from "lucide-react-native/icons/tags";
import Ticket from "lucide-react-native/icons/ticket";
import UserCog from "lucide-react-native/icons/user-cog";
import Users from "lucide-react-native/icons/users";
import { useSelector } from "react-redux";
import Badge from "../../components/basics/Badge";
import SectionTitle from "../../components/basics/SectionTitle";
import ScrollPage from "../../components/layout/ScrollPage";
import MenuRow from "../../components/rows/MenuRow";
import RowGroup from "../../components/rows/RowGroup";
import IdentityCard from "../../components/settings/IdentityCard";
import SignOutButton from "../../components/settings/SignOutButton";
import { useRefresh } from "../../hooks/useRefresh";
import { selectNotSaved } from "../../store/edits/queueSlice";
import { selectMe } from "../../store/records/organizationSelectors";
import { countText } from "../../utils/countText";

export default function SettingsScreen({ navigation }) {
  const me = useSelector(selectMe);
  const notSavedCount = useSelector(selectNotSaved).length;
  const refresh = useRefresh();
  const open = (routeName) => () => navigation.navigate(routeName);

  return (
    <ScrollPage {...refresh}>
      <IdentityCard detail="Profile and workdays" onPress={open("MyProfile")} user={me} />
      <RowGroup>
        <MenuRow icon={CalendarCheck} onPress={open("CalendarSettings")} title="Calendar sync" />
        <MenuRow icon={Bell} onPress={open("NotificationSettings")} title="Notifications" />
        <MenuRow icon={KeyRound} onPress={open("ChangePassword")} title="Change password" />
      </RowGroup>

      {me.role === "admin" && (
        <>
          <SectionTitle title="Administration" />
          <RowGroup>
            <MenuRow icon={Building} onPress={open("OrganizationEditor")} title="Organization" />
            <MenuRow icon={UserCog} onPress={open("Members")} title="Users and roles" />
            <MenuRow icon={Users} onPress={open("Teams")} title="Teams" />
            <MenuRow icon={Ticket} onPress={open("Invites")} title="Invite codes" />
            <MenuRow icon={Tags} onPress={open("ActivityTypes")} title="Activity types" />
            <MenuRow icon={Funnel} onPress={open("Stages")} title="Pipeline stages" />
          </RowGroup>
        </>
      )}
      {me.role === "manager" && (
        <>
          <SectionTitle title="Managing" />
          <RowGroup>
            <MenuRow icon={Users} onPress={open("Members")} title="Your agents" />
            <MenuRow icon={Ticket} onPress={open("Invites")} title="Invite codes" />
          </RowGroup>
        </>
      )}

      <SectionTitle title="Data" />
      <RowGroup>
        <MenuRow icon={FileUp} onPress={open("ImportProspects")} title="Import prospects" />
        <MenuRow icon={FileDown} onPress={open("ExportData")} title="Export data" />
        <MenuRow icon={ArchiveRestore} onPress={open("RecentlyDeleted")} title="Recently deleted" />
        <MenuRow
          icon={CloudAlert}
          onPress={open("NotSaved")}
          title="Not saved"
          trailing={notSavedCount > 0 && <Badge label={countText(notSavedCount, "change")} tone="danger" />}
        />
      </RowGroup>
      <SignOutButton />
    </ScrollPage>
  );
}
