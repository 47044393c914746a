import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { BackupPrompt } from "@/components/backup/BackupPrompt";
import { ErrorState } from "@/components/common/ErrorState";
import { SkeletonRows } from "@/components/common/SkeletonRows";
import { FLOATING_ACTIONS_HEIGHT } from "@/components/layout/FloatingActions";
import { CONTENT_COLUMN, SPACING } from "@/constants/theme";
import { useItemPagesQuery, useOwnedSummaryQuery } from "@/hooks/queries/itemQueries";
import { hasListCriteria } from "@/utils/filters";
import { ActiveFilterChips } from "./ActiveFilterChips";
import { ItemRow } from "./ItemRow";
import { NoResults } from "./NoResults";
import { SummaryTiles } from "./SummaryTiles";

// FlashList would otherwise follow the first visible row to its new position after a re-sort.
const FIXED_SCROLL_POSITION = { disabled: true };

export function ItemList({ query }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const pagesQuery = useItemPagesQuery(query);
  const { data, hasNextPage, fetchNextPage } = pagesQuery;
  const showsAllOwned = !hasListCriteria(query);
  const ownedSummary = useOwnedSummaryQuery(query.today, { enabled: showsAllOwned }).data;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const openItem = useCallback(
    (itemId) => navigation.navigate("ItemDetail", { itemId }),
    [navigation],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (pagesQuery.isError)
    return <ErrorState error={pagesQuery.error} onRetry={pagesQuery.refetch} />;
  if (!items) return <SkeletonRows />;

  return (
    <FlashList
      ref={listRef}
      testID="item-list"
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ItemRow
          item={item}
          searchText={query.searchText}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onOpen={openItem}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {showsAllOwned && <BackupPrompt />}
          {items.length > 0 && <SummaryTiles summary={data.pages[0].summary ?? ownedSummary} />}
          <ActiveFilterChips />
        </View>
      }
      ListEmptyComponent={pagesQuery.isPlaceholderData ? null : <NoResults query={query} />}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_ACTIONS_HEIGHT },
  header: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
