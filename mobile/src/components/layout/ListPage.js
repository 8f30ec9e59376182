import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useRefresh } from "../../hooks/useRefresh";
import ErrorState from "../feedback/ErrorState";
import LoadingState from "../feedback/LoadingState";
import Notice from "../feedback/Notice";
import SavedCopyNote from "../feedback/SavedCopyNote";
import { usePageEndPadding } from "./pageEnd";
import { pullToRefresh } from "./pullToRefresh";

// By default FlashList holds the first visible row still, which hides a row that is added above it.
const FOLLOW_THE_TOP = { disabled: true };

// FlashList loses track of its spare rows when records come and go. It then draws a row twice, or throws for a row past
// the end. So it keeps none, and reuses only a row that leaves the screen as another comes in.
const SPARE_ROWS = 0;

const INCOMPLETE = "This list is incomplete. The rest could not be loaded.";

const idOf = (item) => item.id;

function RowGap() {
  return <View style={styles.rowGap} />;
}

function NoRows({ list, empty }) {
  if (list?.isLoading) return <LoadingState />;
  if (list?.error && !list.fetchedAt) return <ErrorState error={list.error} onRetry={list.refresh} />;
  return empty;
}

// `list` comes from useRecordList or useServerAnswer. Without one, `data` is what the phone already holds.
export default function ListPage({ list, data = list.items, header, empty, ...flashListProps }) {
  const scroller = useRef(null);
  useScrollToTop(scroller);
  const paddingBottom = usePageEndPadding();
  const refresh = useRefresh(list?.refresh);
  const isSavedCopy = Boolean(list?.error && list.fetchedAt);
  const isIncomplete = Boolean(list?.error && !list.fetchedAt) && data.length > 0;
  const canLoadMore = Boolean(list?.hasMore && !list.error);

  return (
    <FlashList
      ref={scroller}
      ItemSeparatorComponent={RowGap}
      ListEmptyComponent={<NoRows empty={empty} list={list} />}
      ListFooterComponent={canLoadMore ? <LoadingState /> : null}
      ListHeaderComponent={
        <View style={[styles.header, (isSavedCopy || isIncomplete || header) && styles.filledHeader]}>
          {isSavedCopy && <SavedCopyNote source={list} />}
          {isIncomplete && (
            <Notice actionLabel="Try again" message={INCOMPLETE} onAction={list.refresh} tone="neutral" />
          )}
          {header}
        </View>
      }
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      data={data}
      keyExtractor={idOf}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      maxItemsInRecyclePool={SPARE_ROWS}
      onEndReached={canLoadMore ? list.loadMore : undefined}
      refreshControl={pullToRefresh(refresh)}
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({
  rowGap: { height: spacing.betweenCards },
  header: { gap: spacing.betweenCards, paddingTop: spacing.betweenCards },
  filledHeader: { paddingBottom: spacing.betweenCards }
});
