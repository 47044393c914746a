import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button/Button";
import { RowCard } from "@/components/card/Card";
import { DetailRow } from "@/components/card/DetailRow";
import { StateMessage } from "@/components/common/EmptyState";
import { SPACING } from "@/constants/theme";
import { useSharePartMutation } from "@/hooks/queries/reportQueries";

export function ReportParts({ parts }) {
  const { mutate: sharePart } = useSharePartMutation();
  if (parts.length === 0) {
    return (
      <StateMessage
        icon="archive-outline"
        title="Nothing to report"
        message="You have no items marked as owned."
      />
    );
  }

  const message =
    parts.length > 1
      ? `It is large, so it comes in ${parts.length} parts. Share each one.`
      : "Share it, or save it to your files.";
  return (
    <>
      <StateMessage icon="check" tone="success" title="Your PDF is ready" message={message} />
      <RowCard>
        {parts.map((part) => (
          <DetailRow
            key={part.uri}
            icon="file-pdf-box"
            label={
              part.partLabel ? `Items ${part.firstItemNumber} to ${part.lastItemNumber}` : "File"
            }
            value={part.partLabel ?? part.fileName}
          >
            <View style={styles.action}>
              <Button
                label="Share"
                aria-label={`Share ${part.partLabel ?? "PDF"}`}
                size="compact"
                onPress={() => sharePart(part)}
              />
            </View>
          </DetailRow>
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingRight: SPACING.xs },
});
