import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { badge: 7, chip: 10, input: 12, button: 14, card: 16, sheet: 24 };
export const MIN_TOUCH_SIZE = 44;
const MAX_CONTENT_WIDTH = 640;

/** Centers content in a column that stops growing on a tablet. */
export const CONTENT_COLUMN = { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" };

export const ROW_LAYOUT = {
  flexDirection: "row",
  alignItems: "center",
  gap: SPACING.md,
  minHeight: 54,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
};

export const SHADOWS = {
  card: "0 1px 3px rgba(17, 24, 28, 0.06)",
  floating: "0 6px 16px rgba(6, 34, 44, 0.24)",
};

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "JetBrainsMono_500Medium",
};

const LIGHT_TOKENS = {
  background: "#F3F6F8",
  surface: "#FFFFFF",
  onSurface: "#11181C",
  onSurfaceVariant: "#5B666D",
  outline: "#87939A",
  outlineVariant: "#E2E8EC",
  primary: "#096C8E",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E0F1F7",
  success: "#1B6E34",
  successContainer: "#E1F4E6",
  warning: "#855400",
  warningContainer: "#FFF0CC",
  warningBar: "#D99A0B",
  error: "#B0301C",
  errorContainer: "#FCE8E4",
  plateStart: "#F1F4F6",
  plateEnd: "#DDE4E8",
};

const DARK_TOKENS = {
  background: "#101416",
  surface: "#1B2124",
  onSurface: "#E8EDF0",
  onSurfaceVariant: "#9BA7AE",
  outline: "#66737A",
  outlineVariant: "#2C353A",
  primary: "#4CC3EC",
  onPrimary: "#06222C",
  primaryContainer: "#14323D",
  success: "#7ED896",
  successContainer: "#16301E",
  warning: "#F5C65B",
  warningContainer: "#372B0E",
  warningBar: "#E5A812",
  error: "#FF9C8A",
  errorContainer: "#3A1C17",
  plateStart: "#2F3940",
  plateEnd: "#232B30",
};

/** Colors over the camera and over photos, which are the same in both themes. */
const MEDIA_TOKENS = {
  media: "#000000",
  onMedia: "#FFFFFF",
  mediaScrim: "rgba(0, 0, 0, 0.62)",
  mediaControl: "#454545",
  mediaAccent: DARK_TOKENS.primary,
};

// Each weight is its own font file. Android falls back to the system font for any other weight.
function createFont(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: "400" };
}

const TYPE_SCALE = {
  ...configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "400" } }),
  headlineLarge: createFont(FONTS.bold, 30, 38, -0.6),
  headlineSmall: createFont(FONTS.bold, 24, 30, -0.4),
  titleLarge: createFont(FONTS.bold, 19, 25, -0.2),
  titleMedium: createFont(FONTS.semibold, 16, 22),
  titleSmall: createFont(FONTS.semibold, 13, 18),
  bodyLarge: createFont(FONTS.regular, 16, 22),
  bodyMedium: createFont(FONTS.regular, 15, 21),
  bodySmall: createFont(FONTS.regular, 13, 18),
  labelLarge: createFont(FONTS.medium, 16, 22),
  labelMedium: createFont(FONTS.semibold, 12, 16),
  labelSmall: createFont(FONTS.regular, 12, 16),
  identifier: createFont(FONTS.mono, 16, 22, 0.4),
};

/** Derives every remaining Material role from the tokens, so that no default purple shows. */
function createColors(tokens, inverseTokens) {
  const { primary, onPrimary, primaryContainer, surface } = tokens;
  return {
    ...tokens,
    ...MEDIA_TOKENS,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: primary,
    onError: onPrimary,
    onErrorContainer: tokens.error,
    onBackground: tokens.onSurface,
    surfaceVariant: tokens.outlineVariant,
    surfaceDisabled: tokens.outlineVariant,
    onSurfaceDisabled: tokens.outline,
    inverseSurface: inverseTokens.surface,
    inverseOnSurface: inverseTokens.onSurface,
    inversePrimary: inverseTokens.primary,
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "rgba(0, 0, 0, 0.5)",
    elevation: {
      level0: "transparent",
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(paperTheme, navigationTheme, colors) {
  return {
    ...paperTheme,
    colors,
    fonts: TYPE_SCALE,
    navigation: {
      ...navigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    },
  };
}

export const THEMES = {
  light: createTheme(MD3LightTheme, DefaultTheme, createColors(LIGHT_TOKENS, DARK_TOKENS)),
  dark: createTheme(MD3DarkTheme, DarkTheme, createColors(DARK_TOKENS, LIGHT_TOKENS)),
};
