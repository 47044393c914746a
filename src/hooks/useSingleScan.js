import { useEffect, useRef, useState } from "react";
import { usePlatform } from "@/contexts/PlatformContext";
import { showErrorDialog } from "./store/useFeedbackStore";

/**
 * Accepts one code and ignores the camera's repeats until `resetScan`. It runs `resolveCode(code)`
 * and passes the result to `onResolved`, unless the scan was reset or the screen closed meanwhile.
 */
export function useSingleScan(resolveCode, onResolved) {
  const { haptics } = usePlatform();
  const [code, setCode] = useState(null);
  // The camera reports again before a state update is rendered, so the lock is a ref.
  const activeCodeRef = useRef(null);

  useEffect(
    () => () => {
      activeCodeRef.current = null;
    },
    [],
  );

  function resetScan() {
    activeCodeRef.current = null;
    setCode(null);
  }

  async function handleCodeRead(nextCode) {
    if (activeCodeRef.current) return;
    activeCodeRef.current = nextCode;
    setCode(nextCode);
    haptics.notifySuccess();
    try {
      const result = await resolveCode(nextCode);
      if (activeCodeRef.current === nextCode) onResolved(nextCode, result);
    } catch (error) {
      await showErrorDialog(error);
      resetScan();
    }
  }

  return { code, handleCodeRead, resetScan };
}
