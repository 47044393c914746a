import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { THEMES } from "@/constants/theme";
import { usePlatform } from "./PlatformContext";

/** `appearance` is "system", "light" or "dark". */
export function ThemeProvider({ appearance, children }) {
  const platform = usePlatform();
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";

  useEffect(() => {
    platform.appearance.setColorScheme(appearance);
  }, [platform, appearance]);

  return (
    <PaperProvider theme={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
