import { useState } from "react";
import { useSelector } from "react-redux";
import DropdownChip from "../../components/basics/DropdownChip";
import AnswerView from "../../components/feedback/AnswerView";
import ScrollPage from "../../components/layout/ScrollPage";
import TabPage from "../../components/layout/TabPage";
import PeriodControls from "../../components/reports/PeriodControls";
import ReportBody from "../../components/reports/ReportBody";
import { useReportPeriod } from "../../components/reports/useReportPeriod";
import { useRefresh } from "../../hooks/useRefresh";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { useViewedUser } from "../../hooks/useViewedUser";
import { personScope, selectReportScopes } from "../../store/reports/scopeSelectors";

export default function ReportsScreen() {
  const { user, isReadOnly } = useViewedUser();
  const myScopes = useSelector(selectReportScopes);
  const scopes = isReadOnly ? [personScope(user)] : myScopes;
  const [chosenScope, setChosenScope] = useState(null);
  const scope = scopes.find(({ value }) => value === chosenScope) ?? scopes[0];

  const periodChoice = useReportPeriod();
  const answer = useServerAnswer("/reports", { scope: scope.value, ...periodChoice.period });
  const refresh = useRefresh(answer.refresh);
  const onOpenAgent = (userId) => setChosenScope(`user:${userId}`);

  // The key starts another scope's report from its top.
  return (
    <TabPage title="Reports">
      <ScrollPage key={scope.value} {...refresh}>
        <PeriodControls {...periodChoice}>
          {scopes.length > 1 && (
            <DropdownChip onChange={setChosenScope} options={scopes} title="Report for" value={scope.value} />
          )}
        </PeriodControls>
        <AnswerView answer={answer}>
          {(report) => (
            <ReportBody fetchedAt={answer.fetchedAt} onOpenAgent={onOpenAgent} report={report} scope={scope} />
          )}
        </AnswerView>
      </ScrollPage>
    </TabPage>
  );
}
