import { v4 as createUuid } from "uuid";
import { usePlatform } from "@/contexts/PlatformContext";
import { useSettings } from "@/hooks/queries/settingsQueries";
import { setDraft } from "@/hooks/store/useDraftStore";
import { toFormValues } from "@/utils/itemFormValues";

/** Each function stores a draft and returns the ItemForm route's params. */
export function useDraftFactory() {
  const { decimalSeparator } = usePlatform().locale;
  const { defaultCurrency } = useSettings();

  function storeDraft({ isNew, initialItem, item, focusesName = false }) {
    const draft = {
      id: createUuid(),
      isNew,
      focusesName,
      initialValues: toFormValues(initialItem, decimalSeparator),
      values: toFormValues(item, decimalSeparator),
    };
    setDraft(draft);
    return { draftId: draft.id };
  }

  /** Unlike `defaults`, `changes` count as unsaved changes. */
  function createNewDraft({ defaults, changes } = {}) {
    const initialItem = { currency: defaultCurrency, ...defaults, id: createUuid() };
    const item = { ...initialItem, ...changes, id: initialItem.id };
    return storeDraft({ isNew: true, initialItem, item, focusesName: !changes });
  }

  function createEditDraft(item) {
    return storeDraft({ isNew: false, initialItem: item, item });
  }

  return { createNewDraft, createEditDraft };
}
