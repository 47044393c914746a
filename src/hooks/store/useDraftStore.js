import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

/**
 * `drafts` maps a draft id to the `{ id, isNew, initialValues, values }` that a form opens with.
 * `scanResult` is the `{ draftId, field, value, lookupOutcome }` that the scanner hands to a form.
 */
export const useDraftStore = create(() => ({ drafts: {}, scanResult: null }));

export function setDraft(draft) {
  useDraftStore.setState((state) => ({ drafts: { ...state.drafts, [draft.id]: draft } }));
}

export function removeDraft(draftId) {
  const { [draftId]: _removedDraft, ...drafts } = useDraftStore.getState().drafts;
  useDraftStore.setState({ drafts });
}

export function setScanResult(scanResult) {
  useDraftStore.setState({ scanResult });
}

/** Calls `onScanResult` once for each scan that is addressed to this draft and field. */
export function useScanResult(draftId, field, onScanResult) {
  const scanResult = useDraftStore(({ scanResult: result }) =>
    result?.draftId === draftId && result.field === field ? result : null,
  );
  const handleScanResult = useEffectEvent(onScanResult);

  useEffect(() => {
    if (!scanResult) return;
    setScanResult(null);
    handleScanResult(scanResult);
  }, [scanResult]);
}
