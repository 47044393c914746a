import { usePlatform } from "@/contexts/PlatformContext";
import { showErrorDialog, showSnackbar } from "./store/useFeedbackStore";

export function useCopyText() {
  const { clipboard, haptics } = usePlatform();
  return function copyText(label, text) {
    haptics.notifySelection();
    clipboard.copyText(text).then(() => showSnackbar(`${label} copied`), showErrorDialog);
  };
}
