import { useState } from "react";
import Button from "../basics/Button";
import SectionTitle from "../basics/SectionTitle";
import EmptySection from "../feedback/EmptySection";

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

// One of a prospect's lists, a few rows at a time. `children` is a function of the rows in view.
export default function ProspectSection({ list, items = list.items, emptyText, children, ...titleProps }) {
  const [rowCount, setRowCount] = useState(FIRST_ROWS);

  function onShowMore() {
    setRowCount(rowCount + MORE_ROWS);
    list.loadMore();
  }

  return (
    <>
      <SectionTitle {...titleProps} />
      {items.length > 0 ? children(items.slice(0, rowCount)) : <EmptySection list={list} message={emptyText} />}
      {(items.length > rowCount || list.hasMore) && (
        <Button
          aria-label={`Show more ${titleProps.title.toLowerCase()}`}
          label="Show more"
          onPress={onShowMore}
          variant="link"
        />
      )}
    </>
  );
}
