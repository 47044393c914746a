import { IconTile } from "@/components/common/IconTile";
import { CATEGORY_ICONS, DEFAULT_CATEGORY_ICON, UNCATEGORIZED_ICON } from "@/constants/categories";

/** A backup can hold an icon that this version does not know. */
export function getCategoryIconName(category) {
  if (!category) return UNCATEGORIZED_ICON;
  return Object.hasOwn(CATEGORY_ICONS, category.icon) ? category.icon : DEFAULT_CATEGORY_ICON;
}

/** A null `category` is Uncategorized. */
export function CategoryIcon({ category, size }) {
  const icon = getCategoryIconName(category);
  return <IconTile icon={icon} hue={CATEGORY_ICONS[icon]?.hue} size={size} />;
}
