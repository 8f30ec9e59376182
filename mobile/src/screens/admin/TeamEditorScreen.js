import { teamSchema } from "@fieldpace/rules/validation/organization";
import { Text } from "react-native";
import { useSelector } from "react-redux";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import PickerField from "../../components/forms/PickerField";
import TextField from "../../components/forms/TextField";
import FormPage from "../../components/layout/FormPage";
import RowGroup from "../../components/rows/RowGroup";
import { placementText } from "../../components/settings/teamText";
import { textStyles } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { useServerEditor } from "../../hooks/useServerEditor";
import { saveTeam } from "../../store/accounts/adminThunks";
import { selectActiveAgents, selectActiveLeaders } from "../../store/accounts/memberSelectors";
import { selectTeams } from "../../store/records/organizationSelectors";

// Lets through the form's `id` and `agentIds`, which are chosen rather than typed.
const formSchema = teamSchema.loose();

export default function TeamEditorScreen({ route }) {
  const { newId } = useDevice();
  const teams = useSelector(selectTeams);
  const leaders = useSelector(selectActiveLeaders);
  const agents = useSelector(selectActiveAgents);
  const team = teams.find(({ id }) => id === route.params.id);

  // A new team has its id from the start, so that saving again after a lost connection does not add it twice.
  const { id, name, managerIds } = team ?? { id: newId(), name: "", managerIds: [] };
  const agentIds = agents.filter(({ teamId }) => teamId === id).map((agent) => agent.id);
  const form = useServerEditor({
    schema: formSchema,
    defaultValues: { id, name, managerIds, agentIds },
    isNew: !team,
    save: (fields, opened) => saveTeam(team?.id, fields, opened.agentIds),
    savedMessage: "Team saved"
  });

  const toOption = (user) => ({ value: user.id, label: user.name, detail: placementText(user, teams) });

  return (
    <FormPage form={form} saveLabel="Save team">
      <ConnectionNotice />
      <TextField autoFocus={!team} form={form} label="Name" name="name" />
      <RowGroup>
        <PickerField form={form} isMultiple label="Managers" name="managerIds" options={leaders.map(toOption)} />
        <PickerField
          emptyText="No agents have joined yet"
          form={form}
          isMultiple
          label="Agents"
          name="agentIds"
          options={agents.map(toOption)}
        />
      </RowGroup>
      <Text style={textStyles.meta}>An agent is on one team at a time, so choosing them here moves them.</Text>
    </FormPage>
  );
}
