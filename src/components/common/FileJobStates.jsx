import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/button/Button";
import { RefusedFileError } from "@/errors/fileErrors";
import { getErrorMessage } from "@/errors/getErrorMessage";
import { resetItemList } from "@/hooks/store/useItemListStore";
import { useFileScreenOpener } from "@/hooks/useFileScreenOpener";
import { EmptyState } from "./EmptyState";

/** A restore or import that failed with `error`, or was cancelled when `error` is null. */
export function FileJobStopped({ error, screenName, onRetry }) {
  const openFileScreen = useFileScreenOpener();
  const { title, detail } = error ? getErrorMessage(error) : { title: "Cancelled", detail: "" };
  return (
    <EmptyState
      icon={error ? "file-alert-outline" : "file-cancel-outline"}
      tone={error ? "error" : "primary"}
      title={title}
      message={`${detail} Nothing on this phone was changed.`.trim()}
    >
      {!(error instanceof RefusedFileError) && <Button label="Try again" onPress={onRetry} />}
      <Button
        label="Choose another file"
        variant="tonal"
        onPress={() => openFileScreen(screenName)}
      />
    </EmptyState>
  );
}

export function ShowItemsButton() {
  const navigation = useNavigation();

  function showItems() {
    resetItemList();
    navigation.popTo("Tabs", { screen: "Items" });
  }

  return <Button label="Show items" onPress={showItems} />;
}
