import { REMINDER_HOUR } from "@/constants/limits";
import { addCalendarDays, toCalendarDate, toLocalDate } from "./calendarDate";

/** Returns the instant of 9:00 local time, `leadDays` before `warrantyExpiry`. */
export function getReminderTime(warrantyExpiry, leadDays) {
  const reminderTime = toLocalDate(warrantyExpiry);
  reminderTime.setDate(reminderTime.getDate() - leadDays);
  reminderTime.setHours(REMINDER_HOUR);
  return reminderTime;
}

/** Returns the earliest expiry date whose reminder time is after `now`. */
export function getFirstRemindableExpiry(now, leadDays) {
  const hasReminderHourPassed = now.getHours() >= REMINDER_HOUR;
  return addCalendarDays(toCalendarDate(now), leadDays + (hasReminderHourPassed ? 1 : 0));
}
