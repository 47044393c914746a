import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";
import { toPermissionStatus } from "./permissionStatus";

function BarcodeCamera({ barcodeTypes, isTorchOn, onCodeRead, onUnavailable }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes }}
      // On Android `data` is ML Kit's display value, and only `raw` is sure to keep GS1 separators.
      onBarcodeScanned={({ type, data, raw }) => onCodeRead({ type, data: raw ?? data })}
      onMountError={onUnavailable}
    />
  );
}

export const camera = {
  BarcodeCamera,
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
