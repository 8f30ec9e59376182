import { periodAround, shiftPeriod } from "@fieldpace/rules/periods";
import Banknote from "lucide-react-native/icons/banknote";
import Funnel from "lucide-react-native/icons/funnel";
import ListChecks from "lucide-react-native/icons/list-checks";
import Share from "lucide-react-native/icons/share";
import Target from "lucide-react-native/icons/target";
import { useState } from "react";
import { ActivityIndicator, Text } from "react-native";
import { useSelector } from "react-redux";
import DropdownChip from "../../components/basics/DropdownChip";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import FilterRow from "../../components/layout/FilterRow";
import ScrollPage from "../../components/layout/ScrollPage";
import MenuRow from "../../components/rows/MenuRow";
import RowGroup from "../../components/rows/RowGroup";
import PastExportRow from "../../components/transfer/PastExportRow";
import PastSection, { PAST_PAGE } from "../../components/transfer/PastSection";
import { colors, textStyles } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { useRefresh } from "../../hooks/useRefresh";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { selectToday } from "../../store/clock/clockSlice";
import { shareExport } from "../../store/transfer/exportThunks";
import { selectExportScopes } from "../../store/transfer/transferSelectors";

const TABLES = [
  { name: "prospects", title: "Prospects", icon: Funnel, holds: "Contact details, stage and notes", dated: "Added" },
  { name: "tasks", title: "Tasks", icon: ListChecks, holds: "Planned and logged activity", dated: "Done or due" },
  { name: "production", title: "Production", icon: Banknote, holds: "Each sale and its amount", dated: "Sold" },
  { name: "goals", title: "Goals", icon: Target, holds: "Targets and results", dated: "Running" }
];

const PERIODS = [
  { value: "all", label: "All time" },
  { value: "thisMonth", label: "This month", unit: "month", steps: 0 },
  { value: "lastMonth", label: "Last month", unit: "month", steps: -1 },
  { value: "thisQuarter", label: "This quarter", unit: "quarter", steps: 0 },
  { value: "lastQuarter", label: "Last quarter", unit: "quarter", steps: -1 },
  { value: "thisYear", label: "This year", unit: "year", steps: 0 },
  { value: "lastYear", label: "Last year", unit: "year", steps: -1 }
];

export default function ExportDataScreen() {
  const scopes = useSelector(selectExportScopes);
  const today = useSelector(selectToday);
  const [scopeValue, setScopeValue] = useState(scopes[0].value);
  const [periodValue, setPeriodValue] = useState("all");
  const [lastTable, setLastTable] = useState(null);
  const { run, isBusy } = useAction();
  const pastExports = useServerAnswer("/activity-log", PAST_PAGE);

  const scope = scopes.find(({ value }) => value === scopeValue) ?? scopes[0];
  const { label: periodLabel, unit, steps } = PERIODS.find(({ value }) => value === periodValue);
  const period = unit ? shiftPeriod(periodAround(today, unit), steps) : null;

  function onExport(table) {
    setLastTable(table);
    run(shareExport(table, scope, period), pastExports.refresh);
  }

  return (
    <ScrollPage {...useRefresh(pastExports.refresh)}>
      <ConnectionNotice message="Exporting needs a connection." />
      <FilterRow>
        {scopes.length > 1 && (
          <DropdownChip onChange={setScopeValue} options={scopes} title="Whose" value={scope.value} />
        )}
        <DropdownChip onChange={setPeriodValue} options={PERIODS} title="Period" value={periodValue} />
      </FilterRow>
      <RowGroup>
        {TABLES.map(({ name, title, icon, holds, dated }) => (
          <MenuRow
            key={name}
            aria-label={`Export ${name}`}
            detail={period ? `${dated} ${periodLabel.toLowerCase()}` : holds}
            disabled={isBusy}
            icon={icon}
            isAction
            onPress={() => onExport(name)}
            title={title}
            trailing={
              isBusy && name === lastTable ? (
                <ActivityIndicator color={colors.accent} />
              ) : (
                <Share color={colors.secondary} size={18} />
              )
            }
          />
        ))}
      </RowGroup>
      <Text style={textStyles.meta}>
        Each is a CSV file for any spreadsheet. Exports are logged, since they take clients’ details out of Fieldpace.
      </Text>
      <PastSection answer={pastExports} title="Past exports">
        {(entry) => <PastExportRow key={entry.id} entry={entry} />}
      </PastSection>
    </ScrollPage>
  );
}
