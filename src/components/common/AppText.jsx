import { Text, useTheme } from "react-native-paper";

/** `color` is the name of a theme color. */
export function AppText({ variant = "bodyLarge", color = "onSurface", style, ...props }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors[color] }, style]} {...props} />;
}

export function SecondaryText(props) {
  return <AppText variant="bodySmall" color="onSurfaceVariant" {...props} />;
}
