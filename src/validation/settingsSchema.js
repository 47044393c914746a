import { z } from "zod";
import { ITEM_SORT_LABELS } from "@/constants/item";
import {
  APPEARANCE_LABELS,
  DEFAULT_REMINDER_LEAD_DAYS,
  REMINDER_LEAD_DAY_OPTIONS,
} from "@/constants/settings";
import { currencySchema, timestampSchema } from "./commonSchemas";

/** A missing or unreadable setting takes its default, so that it never blocks the records. */
export function createSettingsSchema(deviceCurrency) {
  return z.object({
    defaultCurrency: currencySchema.catch(deviceCurrency),
    reminderLeadDays: z.literal(REMINDER_LEAD_DAY_OPTIONS).catch(DEFAULT_REMINDER_LEAD_DAYS),
    lastBackupAt: timestampSchema.catch(null),
    backupPromptDismissedAt: timestampSchema.catch(null),
    hasRequestedNotifications: z.boolean().catch(false),
    appearance: z.enum(Object.keys(APPEARANCE_LABELS)).catch("system"),
    itemSort: z.enum(Object.keys(ITEM_SORT_LABELS)).catch("dateAdded"),
  });
}
