import { useState } from "react";
import { StyleSheet } from "react-native";
import { AttachmentTile } from "@/components/attachment/AttachmentTile";
import { ActionSheet } from "@/components/bottomSheet/ActionSheet";
import { Card } from "@/components/card/Card";
import { Section } from "@/components/card/Section";
import { WrappingRow } from "@/components/common/WrappingRow";
import { SPACING } from "@/constants/theme";
import { useAttachmentActions } from "@/hooks/useAttachmentActions";
import { useSheetState } from "@/hooks/useSheetState";
import { isPdfAttachment } from "@/utils/attachments";

export function AttachmentsSection({ attachments, onOpenImage }) {
  const { openAttachment, shareAttachment, confirmDelete } = useAttachmentActions();
  const { openSheet, getSheetProps } = useSheetState();
  const [pdf, setPdf] = useState(null);

  function openPdfMenu(attachment) {
    setPdf(attachment);
    openSheet("pdf");
  }

  return (
    <Section title="Attachments">
      <Card isPadded>
        <WrappingRow style={styles.tiles}>
          {attachments.map((attachment, index) => (
            <AttachmentTile
              key={attachment.id}
              attachment={attachment}
              index={index}
              onPress={() => (isPdfAttachment(attachment) ? openPdfMenu : onOpenImage)(attachment)}
            />
          ))}
        </WrappingRow>
      </Card>
      <ActionSheet
        {...getSheetProps("pdf")}
        title={pdf?.fileName ?? "PDF"}
        actions={[
          { icon: "open-in-new", label: "Open", onPress: () => openAttachment(pdf) },
          { icon: "share-variant-outline", label: "Share", onPress: () => shareAttachment(pdf) },
          {
            icon: "trash-can-outline",
            label: "Delete file",
            tone: "error",
            onPress: () => confirmDelete(pdf),
          },
        ]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { rowGap: SPACING.sm },
});
