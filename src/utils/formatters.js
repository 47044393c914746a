import { formatCalendarDate, toCalendarDate } from "./calendarDate";
import { formatMoney } from "./money";

export function createFormatters(languageTag) {
  return {
    formatDate: (calendarDate) => formatCalendarDate(calendarDate, languageTag),
    formatTimestamp: (timestamp) =>
      formatCalendarDate(toCalendarDate(new Date(timestamp)), languageTag),
    formatPrice: (priceMinor, currency, options) =>
      formatMoney(priceMinor, currency, languageTag, options),
  };
}
