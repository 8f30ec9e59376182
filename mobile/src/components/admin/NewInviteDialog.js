import { inviteSchema } from "@fieldpace/rules/validation/organization";
import { useDispatch, useSelector } from "react-redux";
import { useEditor } from "../../hooks/useEditor";
import { addInvite } from "../../store/accounts/adminThunks";
import { selectMe } from "../../store/records/organizationSelectors";
import FormDialog from "../dialogs/FormDialog";
import Notice from "../feedback/Notice";
import RoleField from "./RoleField";
import TeamField from "./TeamField";

const TEAM_HINTS = { agent: "A team's managers see its agents' work", manager: "The team that they will manage" };

// `teams` are those that the user may invite to.
export default function NewInviteDialog({ teams, onCreated, onClose }) {
  const dispatch = useDispatch();
  const isAdmin = useSelector(selectMe).role === "admin";
  const hasObviousTeam = !isAdmin || teams.length === 1;

  const form = useEditor({
    schema: inviteSchema,
    defaultValues: { role: "agent", teamId: hasObviousTeam ? teams[0].id : null },
    onSave: ({ role, teamId }) => dispatch(addInvite({ role, teamId: role === "admin" ? null : teamId })),
    onSaved: onCreated
  });
  const role = form.watch("role");

  return (
    <FormDialog
      form={form}
      message={`A code lets one ${isAdmin ? "person" : "agent"} join.`}
      onClose={onClose}
      saveLabel="Create code"
      title="Who is joining?"
    >
      {isAdmin && <RoleField form={form} />}
      {teams.length > 0 && role !== "admin" && (
        <TeamField form={form} hint={TEAM_HINTS[role]} isRequired={!isAdmin} teams={teams} />
      )}
      {teams.length === 0 && role === "manager" && (
        <Notice message="A manager sees agents only once a team lists them. Create one under Teams in Settings." />
      )}
    </FormDialog>
  );
}
