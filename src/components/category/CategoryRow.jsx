import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { MenuRow } from "@/components/common/MenuRow";
import { UNCATEGORIZED_LABEL } from "@/constants/item";
import { SPACING } from "@/constants/theme";
import { formatCount } from "@/utils/text";
import { CategoryIcon } from "./CategoryIcon";

/** A null `category` is Uncategorized, which has no menu. */
export function CategoryRow({ category, itemCount, onPress, onOpenMenu }) {
  return (
    <View style={styles.row}>
      <MenuRow
        label={category?.name ?? UNCATEGORIZED_LABEL}
        value={formatCount(itemCount, "item")}
        leading={<CategoryIcon category={category} />}
        trailingIcon={category ? null : undefined}
        style={[styles.target, category && styles.targetBesideMenu]}
        onPress={onPress}
      />
      {category && (
        <IconButton
          icon="dots-vertical"
          label={`More for ${category.name}`}
          variant="muted"
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  target: { flex: 1, paddingHorizontal: SPACING.md },
  targetBesideMenu: { paddingRight: 0 },
});
