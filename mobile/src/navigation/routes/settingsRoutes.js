import ActivityTypeEditorScreen from "../../screens/admin/ActivityTypeEditorScreen";
import ActivityTypesScreen from "../../screens/admin/ActivityTypesScreen";
import InvitesScreen from "../../screens/admin/InvitesScreen";
import MemberEditorScreen from "../../screens/admin/MemberEditorScreen";
import MemberScreen from "../../screens/admin/MemberScreen";
import MembersScreen from "../../screens/admin/MembersScreen";
import OrganizationEditorScreen from "../../screens/admin/OrganizationEditorScreen";
import StageEditorScreen from "../../screens/admin/StageEditorScreen";
import StagesScreen from "../../screens/admin/StagesScreen";
import TeamEditorScreen from "../../screens/admin/TeamEditorScreen";
import TeamsScreen from "../../screens/admin/TeamsScreen";
import ChangePasswordScreen from "../../screens/settings/ChangePasswordScreen";
import MyProfileEditorScreen from "../../screens/settings/MyProfileEditorScreen";
import MyProfileScreen from "../../screens/settings/MyProfileScreen";
import SettingsScreen from "../../screens/settings/SettingsScreen";
import { editorOptions } from "./editorOptions";

export default [
  { name: "Settings", component: SettingsScreen, options: { title: "Settings" } },
  { name: "MyProfile", component: MyProfileScreen, options: { title: "Profile" } },
  { name: "MyProfileEditor", component: MyProfileEditorScreen, options: { title: "Edit profile" } },
  { name: "ChangePassword", component: ChangePasswordScreen, options: { title: "Change password" } },
  { name: "OrganizationEditor", component: OrganizationEditorScreen, options: { title: "Organization" } },
  { name: "Members", component: MembersScreen },
  { name: "Member", component: MemberScreen, options: { title: "User" } },
  { name: "MemberEditor", component: MemberEditorScreen, options: { title: "Role and team" } },
  { name: "Teams", component: TeamsScreen, options: { title: "Teams" } },
  { name: "TeamEditor", component: TeamEditorScreen, options: editorOptions("team") },
  { name: "Invites", component: InvitesScreen, options: { title: "Invite codes" } },
  { name: "ActivityTypes", component: ActivityTypesScreen, options: { title: "Activity types" } },
  { name: "ActivityTypeEditor", component: ActivityTypeEditorScreen, options: editorOptions("activity type") },
  { name: "Stages", component: StagesScreen, options: { title: "Pipeline stages" } },
  { name: "StageEditor", component: StageEditorScreen, options: editorOptions("stage") }
];
