import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { confirmAction } from "@/hooks/store/useFeedbackStore";

const DISCARD_PROMPT = {
  title: "Discard changes?",
  message: "What you entered here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/**
 * Covers Cancel, the back button and the back gesture. It is a component so that only it watches.
 */
export function UnsavedChangesGuard({ initialValues, isDraftClosed, closeDraft }) {
  const navigation = useNavigation();
  const hasChanges = useWatch({
    compute: (values) => JSON.stringify(values) !== JSON.stringify(initialValues),
  });

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isDraftClosed()) {
      if (!(await confirmAction(DISCARD_PROMPT))) return;
      await closeDraft();
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (hasChanges) return undefined;
    return navigation.addListener("beforeRemove", closeDraft);
  }, [hasChanges, navigation, closeDraft]);

  return null;
}
