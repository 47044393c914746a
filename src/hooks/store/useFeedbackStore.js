import { create } from "zustand";
import { getErrorMessage } from "@/errors/getErrorMessage";

/** The dialog, the snackbar and the running job's progress, which are shown above every screen. */
export const useFeedbackStore = create(() => ({ dialog: null, snackbarText: null, job: null }));

/**
 * Resolves to the `value` of the pressed action, or to undefined when the dialog is dismissed.
 * An action is `{ label, value, variant }`, where `variant` is a Button variant.
 */
export function showDialog({ title, message, actions = [{ label: "OK", variant: "filled" }] }) {
  useFeedbackStore.getState().dialog?.closeDialog();
  return new Promise((resolve) => {
    const closeDialog = (value) => {
      useFeedbackStore.setState({ dialog: null });
      resolve(value);
    };
    useFeedbackStore.setState({ dialog: { title, message, actions, closeDialog } });
  });
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  variant = "danger",
}) {
  const actions = [{ label: confirmLabel, value: true, variant }, { label: cancelLabel }];
  return (await showDialog({ title, message, actions })) === true;
}

export function showErrorDialog(error) {
  const { title, detail } = getErrorMessage(error);
  return showDialog({ title, message: detail });
}

export function showSnackbar(snackbarText) {
  useFeedbackStore.setState({ snackbarText });
}
