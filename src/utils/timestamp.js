/**
 * Returns the `updatedAt` for a change made at `now`. It always exceeds `previousUpdatedAt`, which
 * another phone's clock may have written, so that merging a backup never reverts a later edit.
 */
export function getNextUpdatedAt(now, previousUpdatedAt) {
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
