import { useEffect } from "react";
import { RestoreChoice } from "@/components/backup/RestoreChoice";
import { EmptyState } from "@/components/common/EmptyState";
import { FileJobStopped, ShowItemsButton } from "@/components/common/FileJobStates";
import { SkeletonRows } from "@/components/common/SkeletonRows";
import { StackHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { useServices } from "@/contexts/ServicesContext";
import { useApplyBackupMutation, useStageBackupMutation } from "@/hooks/queries/backupQueries";
import { usePickedFile } from "@/hooks/usePickedFile";
import { formatCount, formatRecordCounts } from "@/utils/text";

function describeResult({
  addedItemCount,
  updatedItemCount,
  unchangedItemCount,
  addedAttachmentCount,
}) {
  return [
    `${formatRecordCounts(addedItemCount, addedAttachmentCount)} restored.`,
    updatedItemCount > 0 && `${formatCount(updatedItemCount, "item")} updated.`,
    unchangedItemCount > 0 && `${formatCount(unchangedItemCount, "item")} already up to date.`,
  ]
    .filter(Boolean)
    .join(" ");
}

function RestoreFlow({ uri }) {
  const { restoreService } = useServices();
  const staging = useStageBackupMutation();
  const applying = useApplyBackupMutation();
  const backup = staging.data?.backup;
  usePickedFile(uri, staging.mutate);

  useEffect(() => {
    if (!backup) return undefined;
    // The next launch removes whatever a failed clean-up leaves.
    return () => void restoreService.discardBackup(backup).catch(() => {});
  }, [backup, restoreService]);

  // A failed or cancelled restore has removed its staged files, so a retry starts from the file.
  function restartRestore() {
    applying.reset();
    staging.mutate(uri);
  }

  if (applying.data) {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title="Restore complete"
        message={describeResult(applying.data)}
      >
        <ShowItemsButton />
      </EmptyState>
    );
  }
  const stoppedJob = [applying, staging].find(({ isError, data }) => isError || data === null);
  if (stoppedJob)
    return (
      <FileJobStopped error={stoppedJob.error} screenName="Restore" onRetry={restartRestore} />
    );
  if (!backup) return <SkeletonRows />;
  return (
    <RestoreChoice {...staging.data} onRestore={(mode) => applying.mutate({ backup, mode })} />
  );
}

export function RestoreScreen({ route }) {
  const { uri } = route.params;
  return (
    <Screen>
      <StackHeader title="Restore from backup" />
      <RestoreFlow key={uri} uri={uri} />
    </Screen>
  );
}
