import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showErrorDialog } from "@/hooks/store/useFeedbackStore";

export function createQueryClient() {
  return new QueryClient({
    // The default network mode would pause these local calls while the phone is offline.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.showsOwnError) showErrorDialog(error);
      },
    }),
  });
}
