import { usePlatform } from "@/contexts/PlatformContext";
import { JobCancelledError } from "@/errors/appErrors";
import { useFeedbackStore } from "./store/useFeedbackStore";

/**
 * Returns `runJob(title, task)`, which runs `task({ signal, onProgress })` behind a modal progress
 * dialog with the screen kept awake. It resolves to the task's result, or to null when cancelled.
 */
export function useJobRunner() {
  const { keepAwake } = usePlatform();

  return async function runJob(title, task) {
    // A double tap lands before the dialog covers the screen.
    if (useFeedbackStore.getState().job) return null;
    const controller = new AbortController();
    const onProgress = (progress) =>
      useFeedbackStore.setState({ job: { title, progress, cancel: () => controller.abort() } });
    onProgress({ label: "Starting…", fraction: 0 });
    try {
      await keepAwake.activate();
      return await task({ signal: controller.signal, onProgress });
    } catch (error) {
      if (error instanceof JobCancelledError) return null;
      throw error;
    } finally {
      useFeedbackStore.setState({ job: null });
      keepAwake.deactivate();
    }
  };
}
