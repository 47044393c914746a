import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { usePlatform } from "@/contexts/PlatformContext";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "./queries/queryKeys";
import { useSettings } from "./queries/settingsQueries";

/** Reconciles at launch, when the lead time changes, and on return to the foreground. */
export function useReminderReconciliation() {
  const { appState } = usePlatform();
  const { reminderService } = useServices();
  const { reminderLeadDays } = useSettings();
  const queryClient = useQueryClient();

  useEffect(() => {
    reminderService.reconcileReminders();
  }, [reminderService, reminderLeadDays]);

  useEffect(
    () =>
      appState.subscribeToForeground(() => {
        reminderService.reconcileReminders();
        queryClient.invalidateQueries({ queryKey: queryKeys.notificationPermission });
      }),
    [appState, reminderService, queryClient],
  );
}
