import { useEffect, useState } from "react";
import { usePlatform } from "@/contexts/PlatformContext";

/** `permission` is null until it is known. It is read again on return from the system settings. */
export function useCameraPermission() {
  const { camera, appState } = usePlatform();
  const [permission, setPermission] = useState(null);
  const [hasRequested, setHasRequested] = useState(false);

  useEffect(() => {
    const refreshPermission = () => camera.getPermission().then(setPermission);
    refreshPermission();
    return appState.subscribeToForeground(refreshPermission);
  }, [camera, appState]);

  async function requestPermission() {
    setPermission(await camera.requestPermission());
    setHasRequested(true);
  }

  // Android allows a second prompt after a refusal.
  const isRefused = hasRequested && permission === "undetermined";
  return { permission: isRefused ? "denied" : permission, requestPermission };
}
