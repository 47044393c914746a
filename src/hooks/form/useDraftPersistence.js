import { useEffect, useMemo, useRef } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useServices } from "@/contexts/ServicesContext";
import { removeDraft, setDraft } from "@/hooks/store/useDraftStore";

const PERSIST_DEBOUNCE_MS = 400;

/**
 * Stores the form's values as they change, until `closeDraft`. Unmounting does not close the
 * draft, because Android also unmounts the app when it destroys the activity behind the camera.
 */
export function useDraftPersistence(draft, { getValues, subscribe }) {
  const { draftService } = useServices();
  const isClosedRef = useRef(false);

  const draftControls = useMemo(() => {
    const getDraft = () => ({ ...draft, focusesName: false, values: getValues() });
    return {
      isDraftClosed: () => isClosedRef.current,

      /** A draft that cannot be stored, as on a full disk, must not interrupt the typing. */
      async persistDraft() {
        if (isClosedRef.current) return;
        setDraft(getDraft());
        await draftService.saveDraft(getDraft()).catch(() => {});
      },

      /** The next launch removes whatever a failed clean-up leaves. */
      async closeDraft() {
        isClosedRef.current = true;
        removeDraft(draft.id);
        await draftService.deleteDraft(getDraft()).catch(() => {});
      },
    };
  }, [draft, draftService, getValues]);

  const persistDraftLater = useDebouncedCallback(draftControls.persistDraft, PERSIST_DEBOUNCE_MS);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => persistDraftLater() }),
    [subscribe, persistDraftLater],
  );

  return draftControls;
}
