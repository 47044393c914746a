export const REMINDERS_OFF = -1;
export const REMINDER_LEAD_DAY_OPTIONS = [0, 7, 30, 60, REMINDERS_OFF];
export const DEFAULT_REMINDER_LEAD_DAYS = 30;
export const FALLBACK_CURRENCY = "USD";
export const APPEARANCE_LABELS = { system: "System", light: "Light", dark: "Dark" };
