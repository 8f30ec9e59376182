import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import { Text } from "react-native";
import { useSelector } from "react-redux";
import EmptyState from "../../components/feedback/EmptyState";
import { storyOf } from "../../components/history/entryStory";
import HistoryEntry from "../../components/history/HistoryEntry";
import ListPage from "../../components/layout/ListPage";
import { textStyles } from "../../constants/theme";
import { useRecord } from "../../hooks/useRecord";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { selectCurrency } from "../../store/records/organizationSelectors";
import { recordLabel } from "../../utils/recordLabel";

export default function RecordHistoryScreen({ route }) {
  const { collection, id } = route.params;
  const currency = useSelector(selectCurrency);
  const { record } = useRecord(collection, id);
  const log = useServerAnswer("/activity-log", { collection, recordId: id });
  const entries = (log.data?.items ?? []).filter((entry) => !storyOf(entry).isEmpty);

  return (
    <ListPage
      data={entries}
      empty={
        <EmptyState
          icon={RotateCcwClock}
          message="Each change will be listed here, with who made it."
          title="No changes yet"
        />
      }
      header={
        record && (
          <Text role="heading" style={textStyles.section}>
            {recordLabel(record, currency)}
          </Text>
        )
      }
      keyExtractor={(entry) => String(entry.id)}
      list={log}
      renderItem={({ item }) => <HistoryEntry entry={item} metric={record?.metric} />}
    />
  );
}
