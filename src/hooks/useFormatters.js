import { useMemo } from "react";
import { usePlatform } from "@/contexts/PlatformContext";
import { createFormatters } from "@/utils/formatters";

/** Formatters bound to the device's locale. */
export function useFormatters() {
  const { languageTag } = usePlatform().locale;
  return useMemo(() => createFormatters(languageTag), [languageTag]);
}
