import { useState } from "react";
import { useDebounce } from "use-debounce";

// A tap that blurs the field must still land on the control that it was aimed at.
const BLUR_DELAY_MS = 250;

/** Returns whether a field is focused, and the props that track it. */
export function useFieldFocus() {
  const [isFocused, setIsFocused] = useState(false);
  const [wasFocused] = useDebounce(isFocused, BLUR_DELAY_MS);
  const focusProps = { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };
  return [isFocused || wasFocused, focusProps];
}
