import { useState } from "react";
import { Text } from "react-native";
import { textStyles } from "../../constants/theme";
import Button from "../basics/Button";
import Card from "../basics/Card";
import SectionTitle from "../basics/SectionTitle";
import LoadingState from "../feedback/LoadingState";
import Notice from "../feedback/Notice";

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

function NoRows({ list, emptyText }) {
  if (list.isLoading) return <LoadingState />;
  if (list.error && !list.fetchedAt) {
    return <Notice actionLabel="Try again" message={list.error.message} onAction={list.refresh} tone="neutral" />;
  }
  return (
    <Card>
      <Text style={textStyles.secondary}>{emptyText}</Text>
    </Card>
  );
}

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
      {items.length > 0 ? children(items.slice(0, rowCount)) : <NoRows emptyText={emptyText} list={list} />}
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
