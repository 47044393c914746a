import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button/Button";
import { Card } from "@/components/card/Card";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { IconTile } from "@/components/common/IconTile";
import { SPACING } from "@/constants/theme";
import { useBackupStatusQuery, useCreateBackupMutation } from "@/hooks/queries/backupQueries";
import { useSettings } from "@/hooks/queries/settingsQueries";
import { useFileScreenOpener } from "@/hooks/useFileScreenOpener";
import { useFormatters } from "@/hooks/useFormatters";
import { formatCount } from "@/utils/text";

function describeChanges(lastBackupAt, changedCount) {
  if (!lastBackupAt) return "Your records are only on this phone";
  if (changedCount === undefined) return "Checking for changes…";
  return changedCount === 0
    ? "No items changed since"
    : `${formatCount(changedCount, "item")} changed since`;
}

export function BackupCard({ hasNoItems }) {
  const { lastBackupAt } = useSettings();
  const status = useBackupStatusQuery().data;
  const { formatTimestamp } = useFormatters();
  const { mutate: createBackup, isPending } = useCreateBackupMutation();
  const openFileScreen = useFileScreenOpener();
  const isProtected = lastBackupAt !== null && !status?.isOverdue;

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <IconTile
          icon={isProtected ? "shield-check-outline" : "shield-alert-outline"}
          tone={isProtected ? "success" : "warning"}
          size={44}
        />
        <View style={styles.text}>
          <AppText variant="titleMedium">
            {lastBackupAt ? `Last backup ${formatTimestamp(lastBackupAt)}` : "No backup yet"}
          </AppText>
          <SecondaryText>{describeChanges(lastBackupAt, status?.changedCount)}</SecondaryText>
        </View>
      </View>
      <Button
        label="Create backup"
        disabled={hasNoItems || isPending}
        onPress={() => createBackup()}
      />
      <Button
        label="Restore from backup"
        variant="tonal"
        onPress={() => openFileScreen("Restore")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
  text: { flex: 1 },
});
