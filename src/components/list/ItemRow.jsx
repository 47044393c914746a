import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, useTheme } from "react-native-paper";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/common/Icon";
import { ItemSummary } from "@/components/item/ItemSummary";
import { CONTENT_COLUMN, RADII, SPACING } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";
import { toggleItemSelection, useItemListStore } from "@/hooks/store/useItemListStore";
import { findHiddenMatch } from "@/utils/searchMatch";

/** Each row reads its own selection state, so selecting one re-renders no other. */
export const ItemRow = memo(function ItemRow({ item, searchText, isFirst, isLast, onOpen }) {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const isSelected = useItemListStore((state) => state.selectedIds?.has(item.id));
  const isSelecting = isSelected !== undefined;
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;

  function toggleSelection() {
    haptics.notifySelection();
    toggleItemSelection(item.id);
  }

  return (
    <View style={styles.column}>
      <View style={[{ backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider style={styles.divider} />}
        <Touchable
          role={isSelecting ? "checkbox" : "button"}
          aria-checked={isSelected}
          style={styles.row}
          onPress={isSelecting ? toggleSelection : () => onOpen(item.id)}
          onLongPress={toggleSelection}
        >
          <ItemSummary item={item} match={searchText ? findHiddenMatch(item, searchText) : null} />
          {isSelecting && (
            <Icon
              name={isSelected ? "check-circle" : "circle-outline"}
              size={24}
              color={isSelected ? "primary" : "outline"}
            />
          )}
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { marginHorizontal: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.md },
});
