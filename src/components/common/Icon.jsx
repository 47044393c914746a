import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "react-native-paper";

/** Always decorative. `color` is the name of a theme color, or a color value. */
export function Icon({ name, size = 22, color = "onSurfaceVariant" }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
  );
}
