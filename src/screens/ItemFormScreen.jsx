import { useState } from "react";
import { ItemForm } from "@/components/form/ItemForm";
import { useDraftFactory } from "@/hooks/form/useDraftFactory";
import { useDraftStore } from "@/hooks/store/useDraftStore";
import { showSnackbar } from "@/hooks/store/useFeedbackStore";
import { getSeriesFields } from "@/utils/itemFormValues";

function DraftForm({ draftId, navigation }) {
  // Held in state, because the store drops a closed draft while this screen is still animating out.
  const [draft] = useState(() => useDraftStore.getState().drafts[draftId]);
  const { createNewDraft } = useDraftFactory();

  function showSavedItem(item) {
    if (draft.isNew) navigation.replace("ItemDetail", { itemId: item.id });
    else navigation.goBack();
  }

  function startNextItem(item) {
    showSnackbar(`${item.name} saved`);
    navigation.setParams(createNewDraft({ defaults: getSeriesFields(item) }));
  }

  return (
    <ItemForm
      draft={draft}
      onSaved={showSavedItem}
      onSavedInSeries={startNextItem}
      onCancel={() => navigation.goBack()}
    />
  );
}

export function ItemFormScreen({ route, navigation }) {
  const { draftId } = route.params;
  return <DraftForm key={draftId} draftId={draftId} navigation={navigation} />;
}
