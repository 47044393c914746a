import { StyleSheet } from "react-native";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/common/Notice";
import { WrappingRow } from "@/components/common/WrappingRow";
import { usePlatform } from "@/contexts/PlatformContext";
import { useBackupStatusQuery, useCreateBackupMutation } from "@/hooks/queries/backupQueries";
import { useUpdateSettingsMutation } from "@/hooks/queries/settingsQueries";
import { formatCount } from "@/utils/text";

export function BackupPrompt() {
  const { clock } = usePlatform();
  const status = useBackupStatusQuery().data;
  const { mutate: createBackup } = useCreateBackupMutation();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  if (!status?.isOverdue) return null;

  const dismissPrompt = () =>
    updateSettings({ backupPromptDismissedAt: clock.getNow().toISOString() });

  return (
    <Notice text={`Changes to ${formatCount(status.changedCount, "item")} are not in any backup.`}>
      <WrappingRow style={styles.actions}>
        <Button label="Not now" variant="text" size="compact" onPress={dismissPrompt} />
        <Button label="Back up now" size="compact" onPress={() => createBackup()} />
      </WrappingRow>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: "flex-end" },
});
