import { useNavigation } from "@react-navigation/native";
import { ActionSheet } from "@/components/bottomSheet/ActionSheet";
import { IconButton } from "@/components/button/IconButton";
import { StatusSheet } from "@/components/item/StatusSheet";
import { StackHeader } from "@/components/layout/Header";
import { useSheetState } from "@/hooks/useSheetState";

/** `actions` is the result of `useItemActions`. */
export function DetailHeader({ item, actions }) {
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheetState();
  const openReport = (scope) => navigation.navigate("Report", { scope, itemId: item.id });

  return (
    <>
      <StackHeader backVariant="surface">
        <IconButton
          icon="pencil-outline"
          label="Edit"
          variant="surface"
          onPress={actions.editItem}
        />
        <IconButton
          icon="dots-vertical"
          label="Item menu"
          variant="surface"
          onPress={() => openSheet("menu")}
        />
      </StackHeader>
      <ActionSheet
        {...getSheetProps("menu")}
        title={item.name}
        actions={[
          {
            icon: "file-document-outline",
            label: "Insurance report",
            onPress: () => openReport("item"),
          },
          { icon: "handshake-outline", label: "Buyer's sheet", onPress: () => openReport("buyer") },
          { icon: "content-duplicate", label: "Duplicate", onPress: actions.duplicateItem },
          { icon: "swap-horizontal", label: "Change status", onPress: () => openSheet("status") },
          {
            icon: "trash-can-outline",
            label: "Delete",
            tone: "error",
            onPress: actions.confirmDelete,
          },
        ]}
      />
      <StatusSheet {...getSheetProps("status")} item={item} onSubmit={actions.changeStatus} />
    </>
  );
}
