import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { Card } from "@/components/card/Card";
import { MediaScreen } from "@/components/layout/MediaScreen";
import { SPACING } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";
import { useCameraPermission } from "@/hooks/useCameraPermission";
import { CameraUnavailable } from "./CameraUnavailable";
import { ScanFrame } from "./ScanFrame";

/** The camera with its permission states. `panel` is shown in a card above "Enter manually". */
export function ScannerView({ hint, barcodeTypes, isPaused, panel, onCodeRead, onEnterManually }) {
  const { BarcodeCamera } = usePlatform().camera;
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCameraMissing, setIsCameraMissing] = useState(false);

  if (permission === null) return <MediaScreen />;
  if (permission !== "granted" || isCameraMissing) {
    return (
      <CameraUnavailable
        reason={isCameraMissing ? "missing" : permission}
        onRequestPermission={requestPermission}
        onEnterManually={onEnterManually}
      />
    );
  }

  return (
    <MediaScreen
      headerAction={
        <IconButton
          icon="flashlight"
          label="Torch"
          role="switch"
          aria-checked={isTorchOn}
          variant={isTorchOn ? "mediaActive" : "media"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <>
          {panel && (
            <Card>
              <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
                {panel}
              </ScrollView>
            </Card>
          )}
          {!isPaused && (
            <Button
              label="Enter manually"
              icon="keyboard-outline"
              variant="media"
              style={styles.manualButton}
              onPress={onEnterManually}
            />
          )}
        </>
      }
    >
      {/* Unmounting releases the camera, which also turns the torch off. */}
      {isFocused && (
        <BarcodeCamera
          barcodeTypes={barcodeTypes}
          isTorchOn={isTorchOn}
          onCodeRead={onCodeRead}
          onUnavailable={() => setIsCameraMissing(true)}
        />
      )}
      <ScanFrame hint={panel ? null : hint} isPaused={isPaused} />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: 320 },
  panelContent: { padding: SPACING.lg, gap: SPACING.sm },
  manualButton: { alignSelf: "center", paddingHorizontal: 40 },
});
