import { useWindowDimensions } from "react-native";

const BASE_FIELD_HEIGHT = 50;

/** The room above the outline for the floating label. */
export const FIELD_LABEL_OFFSET = 6;

/** A single-line field cannot wrap, and its floating label has a fixed room above the outline. */
export const FIELD_MAX_FONT_SCALE = 1.5;
export const LABEL_MAX_FONT_SCALE = 1.2;

export function useFieldHeight() {
  const { fontScale } = useWindowDimensions();
  return Math.round(
    BASE_FIELD_HEIGHT * Math.max(1, Math.min(fontScale, FIELD_MAX_FONT_SCALE) * 0.9),
  );
}
