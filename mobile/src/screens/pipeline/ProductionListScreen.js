import { moneyText } from "@fieldpace/rules/money";
import Banknote from "lucide-react-native/icons/banknote";
import { useMemo } from "react";
import { Text } from "react-native";
import { useSelector } from "react-redux";
import SectionTitle from "../../components/basics/SectionTitle";
import SummaryCard from "../../components/basics/SummaryCard";
import EmptyState from "../../components/feedback/EmptyState";
import HeaderAction from "../../components/layout/HeaderAction";
import ListPage from "../../components/layout/ListPage";
import SaleRow from "../../components/production/SaleRow";
import { textStyles } from "../../constants/theme";
import { useRecordList } from "../../hooks/useRecordList";
import { selectToday } from "../../store/clock/clockSlice";
import { salesTotal } from "../../store/pipeline/sales";
import { selectCurrency, selectUsersById } from "../../store/records/organizationSelectors";
import { countText } from "../../utils/countText";
import { dayRangeText, monthText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import { withHeadings } from "../../utils/withHeadings";

const typeOfLine = (line) => (line.heading ? "heading" : "sale");

function TotalCard({ list, filter: { ownerId, from, to } }) {
  const currency = useSelector(selectCurrency);
  const today = useSelector(selectToday);
  const owner = useSelector(selectUsersById)[ownerId];
  const { total, count } = list.hasMore ? list.data : salesTotal(list.items);

  return (
    <SummaryCard tag={from && to ? dayRangeText(from, to, today) : "All time"}>
      <Text style={textStyles.summaryTotal}>{moneyText(total, currency)}</Text>
      <Text style={textStyles.summaryMeta}>{dotted(countText(count, "sale"), owner?.name)}</Text>
    </SummaryCard>
  );
}

export default function ProductionListScreen({ navigation, route }) {
  const { filter, isReadOnly } = route.params;
  const list = useRecordList("production", filter);
  const lines = useMemo(() => withHeadings(list.items, (sale) => monthText(sale.date)), [list.items]);
  const onAdd = () => navigation.navigate("ProductionEditor", { defaults: { ownerId: filter.ownerId } });

  function renderLine({ item: line }) {
    if (line.heading) return <SectionTitle title={line.heading} />;
    return <SaleRow isReadOnly={isReadOnly} sale={line} showsOwner={!filter.ownerId} />;
  }

  return (
    <>
      {!isReadOnly && <HeaderAction label="Add" onPress={onAdd} />}
      <ListPage
        data={lines}
        empty={
          <EmptyState
            actionLabel={isReadOnly ? null : "Record production"}
            icon={Banknote}
            message="Sales show here once they are recorded, with or without a prospect."
            onAction={onAdd}
            title={filter.from ? "No sales in this period" : "No sales yet"}
          />
        }
        getItemType={typeOfLine}
        header={list.isRead && lines.length > 0 && <TotalCard filter={filter} list={list} />}
        list={list}
        renderItem={renderLine}
      />
    </>
  );
}
