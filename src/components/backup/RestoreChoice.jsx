import { StyleSheet } from "react-native";
import { Button } from "@/components/button/Button";
import { Card, RowCard } from "@/components/card/Card";
import { DetailRow } from "@/components/card/DetailRow";
import { AppText } from "@/components/common/AppText";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SPACING } from "@/constants/theme";
import { confirmAction } from "@/hooks/store/useFeedbackStore";
import { useFormatters } from "@/hooks/useFormatters";
import { formatCount, formatRecordCounts } from "@/utils/text";

function ChoiceCard({ title, description, ...buttonProps }) {
  return (
    <Card style={styles.card}>
      <AppText variant="titleMedium" role="heading">
        {title}
      </AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {description}
      </AppText>
      <Button {...buttonProps} />
    </Card>
  );
}

function describeMerge({ addedItemCount, updatedItemCount, addedAttachmentCount }) {
  if (addedItemCount + updatedItemCount === 0) {
    return "This phone already has every item in the backup, or a newer version of it.";
  }
  const additions = formatRecordCounts(addedItemCount, addedAttachmentCount);
  const updates =
    updatedItemCount > 0
      ? ` Updates ${formatCount(updatedItemCount, "item")} to the backup's newer version.`
      : "";
  return `Adds ${additions}.${updates} Nothing is deleted.`;
}

/** `onRestore` receives "merge" or "replace". */
export function RestoreChoice({ backup, preview, onRestore }) {
  const { formatTimestamp } = useFormatters();
  const { storedItemCount, storedAttachmentCount, mergeCounts } = preview;
  const storedText = formatRecordCounts(storedItemCount, storedAttachmentCount);
  const backupText = formatCount(backup.items.length, "item");
  const removalText =
    storedItemCount > 0
      ? `Removes the ${storedText} on this phone.`
      : "This phone has no items to remove.";
  const replaceText = `${removalText} Restores the backup's ${backupText}, categories and settings.`;

  async function confirmReplace() {
    const prompt = {
      title: "Replace everything?",
      message: replaceText,
      confirmLabel: "Replace everything",
    };
    if (await confirmAction(prompt)) onRestore("replace");
  }

  return (
    <ScrollContent>
      <RowCard>
        <DetailRow
          icon="calendar-outline"
          label="Backup from"
          value={formatTimestamp(backup.exportedAt)}
        />
        <DetailRow
          icon="archive-outline"
          label="Contents"
          value={[
            backupText,
            formatCount(backup.attachments.length, "attachment"),
            formatCount(backup.categories.length, "category", "categories"),
          ].join(", ")}
        />
      </RowCard>
      <ChoiceCard
        title="Add to this phone"
        description={describeMerge(mergeCounts)}
        label="Merge"
        onPress={() => onRestore("merge")}
      />
      <ChoiceCard
        title="Match the backup exactly"
        description={replaceText}
        label="Replace all"
        variant={storedItemCount > 0 ? "danger" : "tonal"}
        onPress={confirmReplace}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm },
});
