import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "./queryKeys";

/** Start-up seeds this query, so the settings are always present. */
export function useSettings() {
  const { settingsService } = useServices();
  return useQuery({ queryKey: queryKeys.settings, queryFn: settingsService.getSettings }).data;
}

export function useUpdateSettingsMutation() {
  const { settingsService } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: settingsService.updateSettings,
    onSuccess: (settings) => queryClient.setQueryData(queryKeys.settings, settings),
  });
}
