import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../hooks/useAction";
import { useViewedUser } from "../../hooks/useViewedUser";
import { shareReportPdf } from "../../store/reports/pdfThunks";
import { hasActivity, NO_ACTIVITY, periodText } from "../../utils/reportText";
import Notice from "../feedback/Notice";
import ActivityFigures from "./ActivityFigures";
import AgentComparison from "./AgentComparison";
import CallFigures from "./CallFigures";
import ConversionFigures from "./ConversionFigures";
import GoalResults from "./GoalResults";
import ProductFigures from "./ProductFigures";
import ReportCard from "./ReportCard";
import ReportSummary from "./ReportSummary";
import TrendChart from "./TrendChart";

function hasTrend({ steps }) {
  return steps.length > 1 && steps.some((step) => step.activity > 0 || step.production > 0);
}

export default function ReportBody({ report, scope, fetchedAt, onOpenAgent }) {
  const navigation = useNavigation();
  const { isReadOnly } = useViewedUser();
  const { run, isBusy } = useAction();
  const { from, to, today } = report;

  function openList(routeName, name, filter) {
    const title = `${name} · ${periodText(report, today)}`;
    navigation.navigate(routeName, { title, filter: { ...scope.filter, ...filter }, isReadOnly });
  }
  const onOpenTasks = (name, filter) =>
    openList("TaskResults", name, { status: "done", completedFrom: from, completedTo: to, ...filter });
  const onOpenSales = (name, filter) => openList("ProductionList", name, { from, to, ...filter });
  const onExport = () => run(shareReportPdf({ report, scope, fetchedAt }));

  return (
    <>
      <ReportSummary isExporting={isBusy} onExport={onExport} onOpenSales={onOpenSales} report={report} />
      {!hasActivity(report) && <Notice message={NO_ACTIVITY} />}
      <ActivityFigures onOpenTasks={onOpenTasks} report={report} />
      {scope.isTeam && report.agents.length > 0 && <AgentComparison agents={report.agents} onOpenAgent={onOpenAgent} />}
      {hasTrend(report.trend) && <TrendChart trend={report.trend} />}
      {report.calls.dials > 0 && <CallFigures calls={report.calls} onOpenTasks={onOpenTasks} />}
      <ConversionFigures conversion={report.conversion} />
      {report.products.length > 0 && <ProductFigures onOpenSales={onOpenSales} products={report.products} />}
      <ReportCard title="Goal attainment">
        <GoalResults goals={report.goals} isReadOnly={isReadOnly} showsOwner={scope.isTeam} />
      </ReportCard>
    </>
  );
}
