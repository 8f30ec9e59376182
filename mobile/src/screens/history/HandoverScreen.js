import { numberText } from "@fieldpace/rules/money";
import { handoverFields } from "@fieldpace/rules/validation/records";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useDispatch, useSelector } from "react-redux";
import Card from "../../components/basics/Card";
import FigureTile from "../../components/basics/FigureTile";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import EmptyState from "../../components/feedback/EmptyState";
import ErrorState from "../../components/feedback/ErrorState";
import LoadingState from "../../components/feedback/LoadingState";
import Notice from "../../components/feedback/Notice";
import { showToast } from "../../components/feedback/toasts";
import ChipsField from "../../components/forms/ChipsField";
import PickerField from "../../components/forms/PickerField";
import Columns from "../../components/layout/Columns";
import FormPage from "../../components/layout/FormPage";
import ScrollPage from "../../components/layout/ScrollPage";
import RowGroup from "../../components/rows/RowGroup";
import IdentityCard from "../../components/settings/IdentityCard";
import { useEditor } from "../../hooks/useEditor";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { handOverWork } from "../../store/accounts/adminThunks";
import { selectMe, selectOverseenUsers, selectUsersById } from "../../store/records/organizationSelectors";
import { namedOption } from "../../utils/options";

const GOAL_CHOICES = [
  { value: "archive", label: "Archive them" },
  { value: "move", label: "Move them too" }
];

const GOAL_HINTS = {
  archive: "They are put away as they stand, and stop repeating.",
  move: "They keep their targets and dates, and count the new owner’s work."
};

function HandoverFields({ form, leaver, counts }) {
  const me = useSelector(selectMe);
  const others = useSelector(selectOverseenUsers).filter((user) => user.active && user.id !== leaver.id);
  const successors = [{ value: me.id, label: "Me" }, ...others.map(namedOption)];

  return (
    <>
      <ConnectionNotice />
      <IdentityCard user={leaver} />
      <Card title="Open work">
        <Columns minWidth={76}>
          <FigureTile label="Tasks" value={numberText(counts.tasks)} />
          <FigureTile label="Prospects" value={numberText(counts.prospects)} />
          <FigureTile label="Goals" value={numberText(counts.goals)} />
        </Columns>
      </Card>
      <RowGroup>
        <PickerField form={form} label="New owner" name="newOwnerId" options={successors} placeholder="Choose" />
      </RowGroup>
      {counts.goals > 0 && (
        <ChipsField
          form={form}
          hint={GOAL_HINTS[form.watch("goals")]}
          label="Running goals"
          name="goals"
          options={GOAL_CHOICES}
        />
      )}
      <Notice
        message={`Done tasks, closed prospects and sales stay with ${leaver.name}, so past results do not change.`}
      />
    </>
  );
}

function NothingOpen({ leaver }) {
  const message = `${leaver.name} has no open tasks, open prospects or running goals.`;
  return <EmptyState icon={CircleCheck} message={message} title="Nothing to hand over" />;
}

export default function HandoverScreen({ navigation, route }) {
  const { userId } = route.params;
  const dispatch = useDispatch();
  const usersById = useSelector(selectUsersById);
  const leaver = usersById[userId];
  const { data: counts, error, refresh } = useServerAnswer(`/users/${userId}/handover`);

  const form = useEditor({
    schema: handoverFields,
    defaultValues: { newOwnerId: null, goals: "archive" },
    onSave: (choices) => dispatch(handOverWork(userId, choices)),
    onSaved() {
      showToast(`Handed over to ${usersById[form.getValues("newOwnerId")].name}`);
      if (navigation.isFocused()) navigation.goBack();
    }
  });

  if (!leaver || (!counts && !error)) return <LoadingState />;

  const hasOpenWork = Object.values(counts ?? {}).some((count) => count > 0);
  if (!hasOpenWork) {
    return (
      <ScrollPage>
        {counts ? <NothingOpen leaver={leaver} /> : <ErrorState error={error} onRetry={refresh} />}
      </ScrollPage>
    );
  }

  return (
    <FormPage form={form} saveLabel="Hand over">
      <HandoverFields counts={counts} form={form} leaver={leaver} />
    </FormPage>
  );
}
