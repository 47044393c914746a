import { StyleSheet } from "react-native";
import { Card } from "@/components/card/Card";
import { AppText } from "@/components/common/AppText";
import { ProductDataCredit } from "@/components/common/ProductDataCredit";
import { StackHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SPACING } from "@/constants/theme";

// docs/privacy.md states the same facts.
const TOPICS = [
  {
    title: "Your records stay here",
    text: "Items, pictures and settings are stored on this device. There is no account or server, and we collect nothing. If the phone is lost, only a backup can bring them back.",
  },
  {
    title: "Barcode lookup",
    text: 'When you scan a barcode to add an item or tap "Look up", the barcode, your language and the app\'s version go to Open Food Facts, which also sees your IP address. A product picture is downloaded only when you tap "Add as photo".',
  },
  {
    title: "Files that you share",
    text: "Backups, reports and spreadsheets are made on this device and go only where you send them. They are not encrypted.",
  },
  {
    title: "Your phone's own services",
    text: "On an iPhone, iCloud Backup can include your records. On Android, automatic cloud backup is off for Nameplate, and the scanner uses Google's ML Kit, which may send usage statistics to Google.",
  },
];

export function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScrollContent>
        {TOPICS.map(({ title, text }) => (
          <Card key={title} style={styles.card}>
            <AppText variant="titleMedium" role="heading">
              {title}
            </AppText>
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {text}
            </AppText>
          </Card>
        ))}
        <ProductDataCredit />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.xs },
});
