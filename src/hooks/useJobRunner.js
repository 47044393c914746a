import { usePlatform } from "@/contexts/PlatformContext";
import { JobCancelledError } from "@/errors/appErrors";
import { useFeedbackStore } from "./store/useFeedbackStore";

let runningJob = null;

async function runWithDialog({ title, task, keepAwake }) {
  const controller = new AbortController();
  const cancelJob = () => controller.abort();
  const onProgress = (progress) =>
    useFeedbackStore.setState({ job: { title, progress, cancelJob } });
  onProgress({ label: "Starting…", fraction: 0 });
  try {
    await keepAwake.acquireWakeLock();
    return await task({ signal: controller.signal, onProgress });
  } catch (error) {
    if (error instanceof JobCancelledError) return null;
    throw error;
  } finally {
    useFeedbackStore.setState({ job: null });
    keepAwake.releaseWakeLock();
  }
}

/**
 * Returns `runJob(title, task)`, which runs `task({ signal, onProgress })` behind a modal progress
 * dialog with the screen kept awake. It resolves to the task's result, or to null when cancelled.
 */
export function useJobRunner() {
  const { keepAwake } = usePlatform();
  return (title, task) => startOrJoinJob({ title, task, keepAwake });
}

/** The second tap of a double tap can land before the dialog covers the screen. */
function startOrJoinJob(options) {
  if (runningJob)
    return runningJob.title === options.title ? runningJob.result : Promise.resolve(null);
  const result = runWithDialog(options).finally(() => {
    runningJob = null;
  });
  runningJob = { title: options.title, result };
  return result;
}
