import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal, Snackbar } from "react-native-paper";
import { Button } from "@/components/button/Button";
import { AppText } from "@/components/common/AppText";
import { ProgressBar } from "@/components/common/ProgressBar";
import { CONTENT_COLUMN, RADII, SPACING } from "@/constants/theme";
import { showSnackbar, useFeedbackStore } from "@/hooks/store/useFeedbackStore";
import { DialogFrame } from "./DialogFrame";

const SNACKBAR_DURATION_MS = 2500;
const BOTTOM_BAR_HEIGHT = 68;

function MessageDialog({ title, message, actions, closeDialog }) {
  // The keyboard would cover the actions.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <DialogFrame title={title} onDismiss={() => closeDialog()}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <View style={styles.actions}>
        {actions.map(({ label, value, variant = "text" }) => (
          <Button key={label} label={label} variant={variant} onPress={() => closeDialog(value)} />
        ))}
      </View>
    </DialogFrame>
  );
}

function JobDialog({ title, progress, cancelJob }) {
  return (
    <DialogFrame title={title}>
      <ProgressBar label={title} fraction={progress.fraction} />
      <AppText color="onSurfaceVariant">{progress.label}</AppText>
      <Button label="Cancel" variant="text" onPress={cancelJob} />
    </DialogFrame>
  );
}

function MessageSnackbar({ text }) {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Portal>
      <Snackbar
        visible
        duration={SNACKBAR_DURATION_MS}
        onDismiss={() => showSnackbar(null)}
        style={styles.snackbar}
        wrapperStyle={[CONTENT_COLUMN, { bottom: keyboardHeight + BOTTOM_BAR_HEIGHT }]}
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

export function FeedbackHost() {
  const { dialog, job, snackbarText } = useFeedbackStore();
  return (
    <>
      {job && <JobDialog {...job} />}
      {dialog && <MessageDialog {...dialog} />}
      {snackbarText && <MessageSnackbar key={snackbarText} text={snackbarText} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
  snackbar: { borderRadius: RADII.input, marginHorizontal: SPACING.lg, pointerEvents: "none" },
});
