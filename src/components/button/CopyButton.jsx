import { usePlatform } from "@/contexts/PlatformContext";
import { showErrorDialog, showSnackbar } from "@/hooks/store/useFeedbackStore";
import { IconButton } from "./IconButton";

export function CopyButton({ label, value }) {
  const { clipboard, haptics } = usePlatform();

  function copyValue() {
    haptics.notifySelection();
    clipboard.copyText(value).then(() => showSnackbar(`${label} copied`), showErrorDialog);
  }

  return (
    <IconButton
      icon="content-copy"
      label={`Copy ${label.toLowerCase()}`}
      variant="accent"
      onPress={copyValue}
    />
  );
}
