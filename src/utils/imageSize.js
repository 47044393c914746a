/**
 * Returns the size that fits `maxDimension` at the same aspect ratio, or null if it already fits.
 */
export function getDownscaleSize({ width, height }, maxDimension) {
  const scale = maxDimension / Math.max(width, height);
  if (scale >= 1) return null;
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
