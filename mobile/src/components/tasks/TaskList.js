import { useCallback, useMemo } from "react";
import { useSelector } from "react-redux";
import { useRecordList } from "../../hooks/useRecordList";
import { useSteadyValue } from "../../hooks/useSteadyValue";
import { selectToday } from "../../store/clock/clockSlice";
import { OVERDUE, taskLines } from "../../store/tasks/taskLines";
import SectionTitle from "../basics/SectionTitle";
import ListPage from "../layout/ListPage";
import RowGroup from "../rows/RowGroup";
import TallyRow from "./TallyRow";
import TaskRow from "./TaskRow";

const kindOf = (line) => line.kind;

// The tasks that match a filter of the tasks route, under day headings.
export default function TaskList({ filter: inlineFilter, isReadOnly, empty }) {
  const filter = useSteadyValue(inlineFilter);
  const today = useSelector(selectToday);
  const list = useRecordList("tasks", filter);
  const { items, hasMore } = list;
  const lines = useMemo(() => taskLines(items, { filter, today, hasMore }), [items, filter, today, hasMore]);
  const showsOwner = !filter.ownerId;

  const renderLine = useCallback(
    ({ item: line }) => {
      if (line.kind === "heading") return <SectionTitle title={line.title} />;

      return (
        <RowGroup>
          {line.kind === "tally" ? (
            <TallyRow
              count={line.count}
              isPartial={line.isPartial}
              isReadOnly={isReadOnly}
              showsOwner={showsOwner}
              tally={line.tally}
            />
          ) : (
            <TaskRow
              isReadOnly={isReadOnly}
              isUnderOverdue={line.section === OVERDUE}
              showsOwner={showsOwner}
              task={line.task}
              underDay={line.section}
            />
          )}
        </RowGroup>
      );
    },
    [isReadOnly, showsOwner]
  );

  return <ListPage data={lines} empty={empty} getItemType={kindOf} list={list} renderItem={renderLine} />;
}
