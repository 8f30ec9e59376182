import { daysBetween } from "@fieldpace/rules/days";
import { splitCommitments } from "@fieldpace/rules/reports/commitments";
import { useState } from "react";
import { useSelector } from "react-redux";
import { useAction } from "../../hooks/useAction";
import { selectSheetWithEdits } from "../../store/reports/oneOnOneSelectors";
import { shareOneOnOnePdf } from "../../store/reports/pdfThunks";
import { countText } from "../../utils/countText";
import { keptText } from "../../utils/reportText";
import Button from "../basics/Button";
import Card from "../basics/Card";
import SectionTitle from "../basics/SectionTitle";
import EmptySection from "../feedback/EmptySection";
import HeaderAction from "../layout/HeaderAction";
import GoalResults from "../reports/GoalResults";
import CommitmentDialog from "./CommitmentDialog";
import CommitmentList from "./CommitmentList";
import QuietProspects from "./QuietProspects";
import WeekResults from "./WeekResults";

// The review is about the week, so monthly and longer goals come further down, unless the agent has no others.
function splitGoals(goals) {
  const isShort = ({ startDate, endDate }) => daysBetween(startDate, endDate) < 7;
  if (!goals.some(isShort)) return { leading: goals, longer: [] };
  return { leading: goals.filter(isShort), longer: goals.filter((goal) => !isShort(goal)) };
}

export default function SheetBody({ agent, answer: { data, revision, fetchedAt } }) {
  const sheet = useSelector((state) => selectSheetWithEdits(state, data, revision));
  const { run, isBusy } = useAction();
  const [isAdding, setIsAdding] = useState(false);
  const { reviewed, ahead } = splitCommitments(sheet.commitments, sheet.to);
  const goals = splitGoals(sheet.goals);
  const quietCount = sheet.quietProspects.count;

  return (
    <>
      <HeaderAction isBusy={isBusy} label="PDF" onPress={() => run(shareOneOnOnePdf({ sheet, fetchedAt }))} />

      <SectionTitle note={reviewed.length > 0 && keptText(reviewed)} title="Agreed last time" />
      <CommitmentList commitments={reviewed} today={sheet.today} />
      {reviewed.length === 0 && <EmptySection message="No commitment was due last week" />}

      <SectionTitle title="Against goals" />
      <WeekResults goals={goals.leading} sheet={sheet} />

      <SectionTitle note={quietCount > 0 && countText(quietCount, "prospect")} title="Gone quiet" />
      <QuietProspects prospects={sheet.quietProspects.items} />
      {quietCount === 0 && <EmptySection message="No prospect has gone quiet" />}

      {goals.longer.length > 0 && (
        <>
          <SectionTitle title="Longer goals" />
          <Card>
            <GoalResults goals={goals.longer} isReadOnly />
          </Card>
        </>
      )}

      {ahead.length > 0 && <SectionTitle title="Agreed for next time" />}
      <CommitmentList commitments={ahead} today={sheet.today} />
      <Button label="Add a commitment" onPress={() => setIsAdding(true)} />
      {isAdding && <CommitmentDialog agent={agent} onClose={() => setIsAdding(false)} />}
    </>
  );
}
