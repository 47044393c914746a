import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import { showDialog } from "@/hooks/store/useFeedbackStore";
import { resetItemList } from "@/hooks/store/useItemListStore";
import { useJobRunner } from "@/hooks/useJobRunner";
import { formatCount, formatRecordCounts } from "@/utils/text";
import { queryKeys } from "./queryKeys";
import { useNotificationRequest } from "./reminderQueries";
import { useSettings, useUpdateSettingsMutation } from "./settingsQueries";

export function useBackupStatusQuery() {
  const { backupService } = useServices();
  const { lastBackupAt, backupPromptDismissedAt } = useSettings();
  const inputs = { lastBackupAt, backupPromptDismissedAt, today: useToday() };
  return useQuery({
    queryKey: queryKeys.backupStatus(inputs),
    queryFn: () => backupService.getBackupStatus(inputs),
  });
}

/** The system reports a saved and a cancelled share alike, so only the owner knows the outcome. */
function askWhetherSaved({ fileName, itemCount, attachmentCount, missingAttachmentCount }) {
  const contents = formatRecordCounts(itemCount, attachmentCount);
  const omission = `Left out: ${formatCount(missingAttachmentCount, "attachment")} whose file is missing.`;
  return showDialog({
    title: "Did you save the backup?",
    message: [
      `${fileName} holds ${contents}.`,
      missingAttachmentCount > 0 && omission,
      "Keep it somewhere other than this phone.",
    ]
      .filter(Boolean)
      .join(" "),
    actions: [
      { label: "Done", value: "done", variant: "filled" },
      { label: "Share again", value: "again", variant: "tonal" },
      { label: "Not saved" },
    ],
  });
}

export function useCreateBackupMutation() {
  const { backupService } = useServices();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  const runJob = useJobRunner();
  return useMutation({
    async mutationFn() {
      const backup = await runJob("Creating backup", backupService.createBackup);
      if (!backup) return;
      let answer;
      do {
        await backupService.shareBackup(backup);
        answer = await askWhetherSaved(backup);
      } while (answer === "again");
      if (answer === "done") updateSettings({ lastBackupAt: backup.exportedAt });
    },
  });
}

/** Resolves to `{ backup, preview }`, or to null when cancelled. */
export function useStageBackupMutation() {
  const { restoreService } = useServices();
  const runJob = useJobRunner();
  return useMutation({
    mutationFn: (uri) =>
      runJob("Reading backup", async (job) => {
        const backup = await restoreService.stageBackup(uri, job);
        return { backup, preview: await restoreService.previewRestore(backup) };
      }),
    meta: { showsOwnError: true },
  });
}

/** Resolves to the counts, or to null when cancelled. */
export function useApplyBackupMutation() {
  const { restoreService } = useServices();
  const queryClient = useQueryClient();
  const requestNotificationsFor = useNotificationRequest();
  const runJob = useJobRunner();
  return useMutation({
    mutationFn: ({ backup, mode }) =>
      runJob("Restoring", (job) => restoreService.applyBackup(backup, mode, job)),
    onSuccess(counts, { backup }) {
      resetItemList();
      queryClient.invalidateQueries();
      if (counts) requestNotificationsFor(backup.items);
    },
    meta: { showsOwnError: true },
  });
}
