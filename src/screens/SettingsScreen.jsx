import { StyleSheet } from "react-native";
import { BackupCard } from "@/components/backup/BackupCard";
import { RowCard } from "@/components/card/Card";
import { Section } from "@/components/card/Section";
import { SecondaryText } from "@/components/common/AppText";
import { MenuRow } from "@/components/common/MenuRow";
import { TabHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PreferenceRows } from "@/components/settings/PreferenceRows";
import { usePlatform } from "@/contexts/PlatformContext";
import { useHasAnyItemQuery } from "@/hooks/queries/itemQueries";
import { useExportSpreadsheetMutation } from "@/hooks/queries/spreadsheetQueries";
import { useFileScreenOpener } from "@/hooks/useFileScreenOpener";

export function SettingsScreen({ navigation }) {
  const { appVersion } = usePlatform();
  const hasNoItems = useHasAnyItemQuery().data === false;
  const { mutate: exportSpreadsheet } = useExportSpreadsheetMutation();
  const openFileScreen = useFileScreenOpener();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent>
        <BackupCard hasNoItems={hasNoItems} />
        <Section title="Preferences">
          <PreferenceRows />
        </Section>
        <Section title="Your records">
          <RowCard>
            <MenuRow
              icon="file-document-outline"
              label="Insurance report"
              disabled={hasNoItems}
              onPress={() => navigation.navigate("Report", { scope: "all" })}
            />
            <MenuRow
              icon="table-arrow-right"
              label="Export spreadsheet"
              disabled={hasNoItems}
              onPress={() => exportSpreadsheet()}
            />
            <MenuRow
              icon="table-arrow-left"
              label="Import spreadsheet"
              onPress={() => openFileScreen("Import")}
            />
          </RowCard>
        </Section>
        <RowCard>
          <MenuRow
            icon="lock-outline"
            label="Privacy"
            description="Your records stay on this device. There is no account, and we collect nothing."
            onPress={() => navigation.navigate("Privacy")}
          />
        </RowCard>
        <SecondaryText style={styles.version}>Nameplate {appVersion}</SecondaryText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: "center" },
});
