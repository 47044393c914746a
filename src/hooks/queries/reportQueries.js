import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { useJobRunner } from "@/hooks/useJobRunner";

export function useSharePartMutation() {
  return useMutation({ mutationFn: useServices().reportService.sharePart });
}

/** Resolves to the parts, or to null when cancelled. A single part is shared at once. */
export function useCreateReportMutation() {
  const { reportService } = useServices();
  const { mutate: sharePart } = useSharePartMutation();
  const runJob = useJobRunner();
  return useMutation({
    mutationFn: (request) =>
      runJob("Creating PDF", (job) => reportService.createReport(request, job)),
    onSuccess: (parts) => parts?.length === 1 && sharePart(parts[0]),
  });
}
