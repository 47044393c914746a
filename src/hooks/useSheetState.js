import { useState } from "react";

/** Tracks which of a component's named sheets is open. Spread `getSheetProps(name)` on each. */
export function useSheetState() {
  const [openSheetName, setOpenSheetName] = useState(null);
  return {
    openSheet: setOpenSheetName,
    getSheetProps: (name) => ({
      isVisible: openSheetName === name,
      // A sheet reports its closing late, when another may already be open.
      onClose: () => setOpenSheetName((current) => (current === name ? null : current)),
    }),
  };
}
