import { StyleSheet, View } from "react-native";
import { AttachmentImage } from "@/components/attachment/AttachmentImage";
import { CategoryIcon } from "@/components/category/CategoryIcon";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { WrappingRow } from "@/components/common/WrappingRow";
import { UNCATEGORIZED_LABEL } from "@/constants/item";
import { RADII, SPACING } from "@/constants/theme";
import { formatBrandAndModel } from "@/utils/text";
import { StatusBadge } from "./ItemBadges";

const THUMBNAIL_SIZE = 60;

/** The content of a list row. `match` is a `{ label, text }` that explains why the row is shown. */
export function ItemSummary({ item, match }) {
  const subtitle = formatBrandAndModel(item);
  return (
    <View style={styles.summary}>
      {item.coverFilePath ? (
        <AttachmentImage filePath={item.coverFilePath} style={styles.thumbnail} />
      ) : (
        <CategoryIcon
          category={item.categoryId && { icon: item.categoryIcon }}
          size={THUMBNAIL_SIZE}
        />
      )}
      <View style={styles.text}>
        <AppText variant="titleMedium" numberOfLines={2}>
          {item.name}
        </AppText>
        {subtitle !== "" && <SecondaryText numberOfLines={1}>{subtitle}</SecondaryText>}
        {match && (
          <SecondaryText color="primary" numberOfLines={2}>
            {match.label}: {match.text}
          </SecondaryText>
        )}
        <WrappingRow style={styles.badges}>
          <Badge label={item.categoryName ?? UNCATEGORIZED_LABEL} />
          {item.quantity > 1 && <Badge label={`×${item.quantity}`} />}
          <StatusBadge item={item} />
        </WrappingRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.button },
  text: { flex: 1 },
  badges: { marginTop: SPACING.xs, columnGap: 6, rowGap: SPACING.xs },
});
