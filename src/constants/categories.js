export const DEFAULT_CATEGORY_ICON = "shape-outline";
export const UNCATEGORIZED_ICON = "package-variant-closed";

/** Keyed by Material Design icon name. `hue` is the HSL hue of the icon's tint. */
export const CATEGORY_ICONS = {
  [DEFAULT_CATEGORY_ICON]: { label: "Shapes", hue: 196 },
  television: { label: "Television", hue: 204 },
  laptop: { label: "Laptop", hue: 222 },
  cellphone: { label: "Phone", hue: 240 },
  "camera-outline": { label: "Camera", hue: 182 },
  "fridge-outline": { label: "Fridge", hue: 18 },
  "washing-machine": { label: "Washing machine", hue: 190 },
  "sofa-outline": { label: "Sofa", hue: 30 },
  "desk-lamp": { label: "Desk lamp", hue: 262 },
  "hammer-wrench": { label: "Tools", hue: 38 },
  bike: { label: "Bicycle", hue: 135 },
  "sprout-outline": { label: "Plant", hue: 105 },
  "car-outline": { label: "Car", hue: 4 },
  music: { label: "Music", hue: 320 },
  "gamepad-variant-outline": { label: "Game controller", hue: 285 },
  "diamond-stone": { label: "Gem", hue: 340 },
  "palette-outline": { label: "Palette", hue: 300 },
  "tshirt-crew-outline": { label: "Shirt", hue: 160 },
};

export const SUGGESTED_CATEGORIES = [
  { name: "Electronics", icon: "television" },
  { name: "Appliances", icon: "washing-machine" },
  { name: "Kitchen", icon: "fridge-outline" },
  { name: "Tools", icon: "hammer-wrench" },
  { name: "Furniture", icon: "sofa-outline" },
  { name: "Office", icon: "desk-lamp" },
  { name: "Outdoor", icon: "bike" },
  { name: "Collectibles", icon: "diamond-stone" },
];
