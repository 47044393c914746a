import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { useJobRunner } from "@/hooks/useJobRunner";
import { queryKeys } from "./queryKeys";
import { useNotificationRequest } from "./reminderQueries";
import { useRecordMutation } from "./useRecordMutation";

/** Takes the selected ids, or nothing to export every item. */
export function useExportSpreadsheetMutation() {
  const { exportService } = useServices();
  const runJob = useJobRunner();
  return useMutation({
    async mutationFn(itemIds) {
      const uri = await runJob("Exporting spreadsheet", (job) =>
        exportService.createSpreadsheet(itemIds, job),
      );
      if (uri) await exportService.shareSpreadsheet(uri);
    },
  });
}

/** Resolves to the sheet, or to null when cancelled. */
export function useReadSheetMutation() {
  const { importService } = useServices();
  const runJob = useJobRunner();
  return useMutation({
    mutationFn: (uri) => runJob("Reading spreadsheet", (job) => importService.readSheet(uri, job)),
    meta: { showsOwnError: true },
  });
}

export function useImportPlanQuery({ uri, sheet, choices }) {
  const { importService } = useServices();
  return useQuery({
    queryKey: queryKeys.importPlan(uri, choices),
    queryFn: ({ signal }) => importService.previewImport(sheet, choices, { signal }),
    placeholderData: keepPreviousData,
    // Comparing 100,000 entries with the previous plan would take longer than rendering three.
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Resolves to the counts, or to null when cancelled. */
export function useApplyImportMutation() {
  const { importService } = useServices();
  const runJob = useJobRunner();
  const requestNotificationsFor = useNotificationRequest();
  return useRecordMutation(async (plan) => {
    const counts = await runJob("Importing", (job) => importService.applyImport(plan, job));
    if (counts) requestNotificationsFor(plan.entries);
    return counts;
  });
}
