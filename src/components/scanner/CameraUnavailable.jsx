import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { StackHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { usePlatform } from "@/contexts/PlatformContext";

const MESSAGES = {
  undetermined: {
    icon: "barcode-scan",
    title: "Scan instead of typing",
    message: "Nameplate uses the camera to read barcodes and serial labels. Nothing is recorded.",
  },
  denied: {
    icon: "camera-off-outline",
    title: "Camera access is off",
    message:
      "To scan barcodes, allow the camera for Nameplate in Settings. You can also type the details.",
  },
  missing: {
    icon: "camera-off-outline",
    title: "No camera available",
    message: "The camera couldn't be started on this device. You can type the details instead.",
  },
};

/** `reason` is "undetermined", "denied" or "missing". */
export function CameraUnavailable({ reason, onRequestPermission, onEnterManually }) {
  const { linking } = usePlatform();
  return (
    <Screen>
      <StackHeader />
      <EmptyState {...MESSAGES[reason]}>
        {reason === "undetermined" && <Button label="Continue" onPress={onRequestPermission} />}
        {reason === "denied" && (
          <Button label="Open Settings" onPress={() => linking.openSettings()} />
        )}
        <Button label="Enter manually" variant="tonal" onPress={onEnterManually} />
      </EmptyState>
    </Screen>
  );
}
