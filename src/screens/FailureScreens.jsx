import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { getErrorMessage } from "@/errors/getErrorMessage";

function FailureScreen({ onRetry, ...messageProps }) {
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <EmptyState tone="error" {...messageProps}>
          <Button label="Try again" onPress={() => onRetry()} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}

export function StartupErrorScreen({ error, onRetry }) {
  return (
    <FailureScreen
      icon="database-alert-outline"
      title="Can't open your records"
      message={`Nothing has been deleted. ${getErrorMessage(error).detail} Don't uninstall Nameplate, as that removes your records.`}
      onRetry={onRetry}
    />
  );
}

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <FailureScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      message="This screen stopped working. Your saved records are not affected."
      onRetry={resetErrorBoundary}
    />
  );
}
