import { StyleSheet, View } from "react-native";
import { toOptions } from "@/components/bottomSheet/OptionSheet";
import { Card, RowCard } from "@/components/card/Card";
import { Section } from "@/components/card/Section";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { IconTile } from "@/components/common/IconTile";
import { ChipGroup } from "@/components/input/ChipGroup";
import { SwitchRow } from "@/components/input/SwitchRow";
import { SPACING } from "@/constants/theme";

const GROUP_OPTIONS = toOptions({ location: "Location", category: "Category" });

/**
 * Each switch sets all of its `keys`. A buyer is shown the names of PDFs only with the receipts.
 */
const INSURANCE_SWITCHES = [
  { label: "Receipt images", keys: ["includesReceipts"] },
  { label: "Label images", keys: ["includesLabels"] },
  { label: "Notes", keys: ["includesNotes"] },
];
const BUYER_SWITCHES = [
  { label: "Price", keys: ["includesPrice"] },
  { label: "Location", keys: ["includesLocation"] },
  { label: "Notes", keys: ["includesNotes"] },
  { label: "Receipts", keys: ["includesReceipts", "listsPdfs"] },
  { label: "Label images", keys: ["includesLabels"] },
];

export function ReportOptions({ subject, options, onChange }) {
  const { hasSummary, groupBy } = options;
  const description = hasSummary
    ? "A summary with totals, then each item with its photo, identifiers, purchase and warranty."
    : "The photo, identifiers, purchase date and warranty. Private details stay out unless you add them.";

  return (
    <>
      <Card style={styles.subject}>
        <IconTile icon="file-document-outline" size={48} />
        <View style={styles.text}>
          <AppText variant="titleMedium">{subject}</AppText>
          <SecondaryText>{description}</SecondaryText>
        </View>
      </Card>
      {hasSummary && (
        <Section title="Total by">
          <ChipGroup
            role="radio"
            options={GROUP_OPTIONS}
            selectedValues={[groupBy]}
            onPress={(value) => onChange({ ...options, groupBy: value })}
          />
        </Section>
      )}
      <Section title="Include">
        <RowCard>
          {(hasSummary ? INSURANCE_SWITCHES : BUYER_SWITCHES).map(({ label, keys }) => (
            <SwitchRow
              key={label}
              label={label}
              value={options[keys[0]]}
              onChange={(value) =>
                onChange({ ...options, ...Object.fromEntries(keys.map((key) => [key, value])) })
              }
            />
          ))}
        </RowCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  subject: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
});
