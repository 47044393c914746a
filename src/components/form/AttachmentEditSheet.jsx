import { StyleSheet, View } from "react-native";
import { ActionRows } from "@/components/bottomSheet/ActionSheet";
import { toOptions } from "@/components/bottomSheet/OptionSheet";
import { Sheet } from "@/components/bottomSheet/Sheet";
import { SheetContent } from "@/components/bottomSheet/SheetContent";
import { ChipGroup } from "@/components/input/ChipGroup";
import { ATTACHMENT_KIND_LABELS } from "@/constants/item";
import { SPACING } from "@/constants/theme";
import { moveValue } from "@/utils/array";
import { canBecomeCover } from "@/utils/attachments";

function listActions({ attachment, attachments, onChange, onRemove }) {
  const index = attachments.indexOf(attachment);
  return [
    canBecomeCover(attachments, attachment) && {
      icon: "star-outline",
      label: "Set as cover",
      onPress: () => onChange(moveValue(attachments, index, 0)),
    },
    index > 0 && {
      icon: "arrow-left",
      label: "Move earlier",
      onPress: () => onChange(moveValue(attachments, index, index - 1)),
    },
    index < attachments.length - 1 && {
      icon: "arrow-right",
      label: "Move later",
      onPress: () => onChange(moveValue(attachments, index, index + 1)),
    },
    {
      icon: "trash-can-outline",
      label: "Remove",
      tone: "error",
      onPress: () => onRemove(attachment),
    },
  ];
}

/** Sets the kind of the attachments in `editedIds`. Unless they are new, it also offers actions. */
export function AttachmentEditSheet({ isVisible, onClose, editedIds, isNew, ...listProps }) {
  const { attachments, onChange } = listProps;
  const attachment = attachments.find(({ id }) => id === editedIds[0]);

  function setKind(kind) {
    onClose();
    onChange(
      attachments.map((other) => (editedIds.includes(other.id) ? { ...other, kind } : other)),
    );
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <SheetContent title={editedIds.length > 1 ? "What do these show?" : "What does this show?"}>
        <View style={styles.kinds}>
          <ChipGroup
            role="radio"
            options={toOptions(ATTACHMENT_KIND_LABELS)}
            selectedValues={[attachment?.kind]}
            onPress={setKind}
          />
        </View>
        {attachment && !isNew && (
          <ActionRows actions={listActions({ attachment, ...listProps })} onClose={onClose} />
        )}
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
