import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/contexts/ServicesContext";

/** Calls `readFile(uri)` when the screen opens, and deletes the picked copy when it closes. */
export function usePickedFile(uri, readFile) {
  const { storageService } = useServices();
  const startReading = useEffectEvent(readFile);

  useEffect(() => {
    startReading(uri);
    return () => void storageService.discardFile(uri);
  }, [uri, storageService]);
}
