import { commitmentStanding } from "@fieldpace/rules/reports/commitments";
import { useNavigation } from "@react-navigation/native";
import { COMMITMENT_LABELS, commitmentDayText } from "../../utils/reportText";
import Badge from "../basics/Badge";
import FirstFew from "../layout/FirstFew";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";
import TaskStatusIcon from "../tasks/TaskStatusIcon";

const TONES = { kept: "success", keptLate: "warning", overdue: "danger", open: "neutral" };

function CommitmentRow({ commitment, today }) {
  const navigation = useNavigation();
  const standing = commitmentStanding(commitment, today);

  return (
    <MenuRow
      detail={commitmentDayText(commitment, today)}
      isAction
      leading={<TaskStatusIcon status={commitment.status} />}
      onPress={() => navigation.navigate("TaskDetail", { id: commitment.id })}
      title={commitment.title}
      trailing={<Badge label={COMMITMENT_LABELS[standing]} tone={TONES[standing]} />}
    />
  );
}

export default function CommitmentList({ commitments, today }) {
  return (
    <FirstFew count={20} items={commitments} noun="commitments">
      {(shown) => (
        <RowGroup>
          {shown.map((commitment) => (
            <CommitmentRow key={commitment.id} commitment={commitment} today={today} />
          ))}
        </RowGroup>
      )}
    </FirstFew>
  );
}
