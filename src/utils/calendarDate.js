// A calendar date is a "YYYY-MM-DD" string. It has no time zone, and sorts as text.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { memoizeByArguments } from "./memoize";

/** Returns the date that `instant` falls on in the device's time zone. */
export function toCalendarDate(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns local midnight. `new Date(calendarDate)` would return UTC midnight. */
export function toLocalDate(calendarDate) {
  return parseISO(calendarDate);
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(toLocalDate(calendarDate), dayCount));
}

export function addCalendarMonths(calendarDate, monthCount) {
  return toCalendarDate(addMonths(toLocalDate(calendarDate), monthCount));
}

// A cached formatter keeps its time zone, so both the formatter and its input use UTC.
const getDateFormat = memoizeByArguments(
  (languageTag) =>
    new Intl.DateTimeFormat(languageTag, {
      year: "numeric",
      month: "short",
      day: "numeric",
      timeZone: "UTC",
    }),
);

export function formatCalendarDate(calendarDate, languageTag) {
  return getDateFormat(languageTag).format(new Date(`${calendarDate}T00:00:00Z`));
}
