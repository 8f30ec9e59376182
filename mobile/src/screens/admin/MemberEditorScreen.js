import { membershipSchema } from "@fieldpace/rules/validation/organization";
import { useState } from "react";
import { useSelector } from "react-redux";
import RoleField from "../../components/admin/RoleField";
import TeamField from "../../components/admin/TeamField";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import Notice from "../../components/feedback/Notice";
import FormPage from "../../components/layout/FormPage";
import IdentityCard from "../../components/settings/IdentityCard";
import { useServerEditor } from "../../hooks/useServerEditor";
import { saveMembership } from "../../store/accounts/adminThunks";
import { selectTeams, selectUsersById } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";

export default function MemberEditorScreen({ route }) {
  const usersById = useSelector(selectUsersById);
  const [user] = useState(usersById[route.params.userId]);
  const isMe = useSelector(selectMyId) === user.id;
  const teams = useSelector(selectTeams);
  const form = useServerEditor({
    schema: membershipSchema,
    defaultValues: { role: user.role, teamId: user.teamId },
    save: (changes) => saveMembership(user.id, changes),
    savedMessage: "User saved"
  });
  const role = form.watch("role");
  const teamHint =
    role === "agent" ? "A team's managers see its agents' work" : "Who manages a team is set under Teams";

  return (
    <FormPage form={form} saveLabel="Save user">
      <ConnectionNotice />
      <IdentityCard detail={user.email} user={user} />
      <RoleField form={form} />
      {isMe && role !== "admin" && <Notice message="Only another admin can make you an admin again." tone="warning" />}
      <TeamField form={form} hint={teamHint} teams={teams} />
    </FormPage>
  );
}
