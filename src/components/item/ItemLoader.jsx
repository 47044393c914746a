import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorState } from "@/components/common/ErrorState";
import { SkeletonRows } from "@/components/common/SkeletonRows";
import { StackHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { useItemQuery } from "@/hooks/queries/itemQueries";

/** Renders `children(item)`, or a screen for the loading, failed and deleted states. */
export function ItemLoader({ itemId, children }) {
  const navigation = useNavigation();
  const { data: item, error, isPending, refetch } = useItemQuery(itemId);
  if (item) return children(item);

  function renderContent() {
    if (isPending) return <SkeletonRows />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="archive-off-outline"
        title="Item not found"
        message="This item has been deleted."
      >
        <Button label="Go back" variant="tonal" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <StackHeader />
      {renderContent()}
    </Screen>
  );
}
