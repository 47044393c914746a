import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FeedbackHost } from "@/components/dialog/FeedbackHost";
import { FONT_ASSETS } from "@/constants/fontAssets";
import { PlatformContext } from "@/contexts/PlatformContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { TodayProvider } from "@/contexts/TodayContext";
import { useSettings } from "@/hooks/queries/settingsQueries";
import { useReminderReconciliation } from "@/hooks/useReminderReconciliation";
import { useStartup } from "@/hooks/useStartup";
import { RootNavigator } from "@/navigation/RootNavigator";
import { CrashScreen, StartupErrorScreen } from "@/screens/FailureScreens";

function ThemedApp() {
  const { appearance } = useSettings();
  useReminderReconciliation();
  return (
    <ThemeProvider appearance={appearance}>
      <RootNavigator />
      <FeedbackHost />
    </ThemeProvider>
  );
}

function StartedApp({ services, queryClient }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <TodayProvider>
          <ThemedApp />
        </TodayProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function Startup({ platform, onRetry }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartup(platform);
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) platform.appearance.hideSplashScreen();
  }, [platform, isReady]);

  if (!isReady) return null;
  if (startup.error) return <StartupErrorScreen error={startup.error} onRetry={onRetry} />;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <StartedApp {...startup} />
    </ErrorBoundary>
  );
}

/** `platform` holds the device adapters; docs/architecture.md lists them. */
export function App({ platform }) {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Startup
              key={attemptCount}
              platform={platform}
              onRetry={() => setAttemptCount(attemptCount + 1)}
            />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
