import { useMemo } from "react";
import { usePlatform } from "@/contexts/PlatformContext";
import { formatCalendarDate, toCalendarDate } from "@/utils/calendarDate";
import { formatMoney } from "@/utils/money";

/** Formatters bound to the device's locale. */
export function useFormatters() {
  const { languageTag } = usePlatform().locale;
  return useMemo(
    () => ({
      formatDate: (calendarDate) => formatCalendarDate(calendarDate, languageTag),
      formatTimestamp: (timestamp) =>
        formatCalendarDate(toCalendarDate(new Date(timestamp)), languageTag),
      formatPrice: (priceMinor, currency, options) =>
        formatMoney(priceMinor, currency, languageTag, options),
    }),
    [languageTag],
  );
}
