import { briefMoneyText, numberText } from "@fieldpace/rules/money";
import { sumOf } from "@fieldpace/rules/rows";
import { useState } from "react";
import { useSelector } from "react-redux";
import { selectCurrency } from "../../store/records/organizationSelectors";
import { agentNameText, percentOf, shareText } from "../../utils/reportText";
import DropdownChip from "../basics/DropdownChip";
import FirstFew from "../layout/FirstFew";
import RankedBars from "./RankedBars";
import ReportCard from "./ReportCard";

function countBar(count) {
  return { size: count, value: numberText(count) };
}

function productionBar({ production }, currency) {
  return { size: production.total, value: briefMoneyText(production.total, currency) };
}

function tasksBar({ tasks: { completed, due } }) {
  return { size: percentOf(completed, due), value: shareText(completed, due), note: due > 0 && `${completed}/${due}` };
}

const MEASURES = [
  { value: "production", label: "Production", barOf: productionBar },
  { value: "sales", label: "Sales", barOf: ({ production }) => countBar(production.count) },
  { value: "activity", label: "Activities", barOf: ({ activity }) => countBar(sumOf(activity, "count")) },
  { value: "dials", label: "Dials", barOf: ({ calls }) => countBar(calls.dials) },
  { value: "conversations", label: "Conversations", barOf: ({ calls }) => countBar(calls.conversations) },
  { value: "bookings", label: "Bookings", barOf: ({ calls }) => countBar(calls.bookings) },
  { value: "meetings", label: "Meetings held", barOf: ({ calls }) => countBar(calls.meetings) },
  { value: "tasks", label: "Tasks done", barOf: tasksBar }
];

export default function AgentComparison({ agents, onOpenAgent }) {
  const currency = useSelector(selectCurrency);
  const [measure, setMeasure] = useState("production");
  const { barOf } = MEASURES.find(({ value }) => value === measure);
  const rows = agents
    .map((agent) => ({
      id: agent.userId,
      label: agentNameText(agent),
      onPress: () => onOpenAgent(agent.userId),
      ...barOf(agent, currency)
    }))
    .sort((first, second) => second.size - first.size);

  return (
    <ReportCard
      corner={<DropdownChip onChange={setMeasure} options={MEASURES} title="Rank agents by" value={measure} />}
      title="By agent"
    >
      <FirstFew count={12} items={rows} noun="agents">
        {(shown) => <RankedBars rows={shown} />}
      </FirstFew>
    </ReportCard>
  );
}
