import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "./queryKeys";

export function useNotificationPermission() {
  const { reminderService } = useServices();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: reminderService.getPermission,
  }).data;
}

/** A failure is not reported: the record is saved, and the detail offers the request again. */
export function useRequestNotificationsMutation() {
  const { reminderService } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: reminderService.requestPermissionOnce,
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.notificationPermission }),
    meta: { showsOwnError: true },
  });
}

/** Returns a function that asks for permission when any of the just-saved items has an expiry. */
export function useNotificationRequest() {
  const { mutate: requestNotifications } = useRequestNotificationsMutation();
  return (items) => items.some((item) => item.warrantyExpiry) && requestNotifications();
}
