import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showErrorDialog } from "@/hooks/store/useFeedbackStore";

// A mutation can hold a whole parsed file. While one is pending, TanStack re-arms this timer.
const MUTATION_GC_TIME_MS = 300;

export function createQueryClient() {
  return new QueryClient({
    // The default network mode would pause these local calls while the phone is offline.
    // Small results stay cached for good; the queries with large ones set their own `gcTime`.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: MUTATION_GC_TIME_MS },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.showsOwnError) showErrorDialog(error);
      },
    }),
  });
}
