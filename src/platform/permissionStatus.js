/**
 * Maps Expo's response to "granted", "undetermined" (a prompt is possible) or "denied". Its own
 * `status` is unusable: Android 13+ reports notifications as denied before the first prompt.
 */
export function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}
