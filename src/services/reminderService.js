import { MAX_SCHEDULED_REMINDERS } from "@/constants/limits";
import { REMINDERS_OFF } from "@/constants/settings";
import * as itemRepository from "@/repositories/itemRepository";
import * as reminderRepository from "@/repositories/reminderRepository";
import { formatCalendarDate } from "@/utils/calendarDate";
import { getFirstRemindableExpiry, getReminderTime } from "@/utils/reminderTime";
import { createTaskQueue } from "@/utils/taskQueue";

const NOTIFICATION_TITLE = "Warranty ending";

function getReminderKey({ itemId, fireAt, body }) {
  return `${itemId}|${fireAt}|${body}`;
}

export function createReminderService({ database, notifications, clock, locale, settingsService }) {
  const enqueueTask = createTaskQueue();

  async function listExpectedReminders() {
    const { reminderLeadDays } = await settingsService.getSettings();
    if (reminderLeadDays === REMINDERS_OFF) return [];
    if ((await notifications.getPermission()) !== "granted") return [];
    const firstExpiry = getFirstRemindableExpiry(clock.getNow(), reminderLeadDays);
    const items = await database.runRead((connection) =>
      itemRepository.listUpcomingExpiries(connection, firstExpiry, MAX_SCHEDULED_REMINDERS),
    );
    return items.map(({ id, name, warrantyExpiry }) => ({
      itemId: id,
      fireAt: getReminderTime(warrantyExpiry, reminderLeadDays).toISOString(),
      body: `The warranty for ${name} ends on ${formatCalendarDate(warrantyExpiry, locale.languageTag)}.`,
    }));
  }

  async function scheduleReminder(reminder) {
    const notificationId = await notifications.scheduleNotification({
      itemId: reminder.itemId,
      title: NOTIFICATION_TITLE,
      body: reminder.body,
      fireAt: new Date(reminder.fireAt),
    });
    return { ...reminder, notificationId };
  }

  /**
   * Returns the stored reminders that are both scheduled and expected. Android delivers inexactly,
   * so one that is overdue and still pending is retained too.
   */
  function selectRetainedReminders({ storedReminders, scheduledIds, expectedReminders }) {
    const expectedKeys = new Set(expectedReminders.map(getReminderKey));
    const expectedItemIds = new Set(expectedReminders.map(({ itemId }) => itemId));
    const now = clock.getNow().toISOString();
    return storedReminders.filter((reminder) => {
      const isOverdue = reminder.fireAt <= now && !expectedItemIds.has(reminder.itemId);
      const isExpected = expectedKeys.has(getReminderKey(reminder));
      return scheduledIds.includes(reminder.notificationId) && (isExpected || isOverdue);
    });
  }

  async function applyExpectedReminders() {
    const expectedReminders = await listExpectedReminders();
    const scheduledIds = await notifications.listScheduledIds();
    const storedReminders = await database.runRead(reminderRepository.listReminders);
    const retainedReminders = selectRetainedReminders({
      storedReminders,
      scheduledIds,
      expectedReminders,
    });

    const retainedIds = new Set(retainedReminders.map(({ notificationId }) => notificationId));
    for (const notificationId of scheduledIds) {
      if (!retainedIds.has(notificationId)) await notifications.cancelNotification(notificationId);
    }

    const retainedKeys = new Set(retainedReminders.map(getReminderKey));
    const newReminders = [];
    for (const reminder of expectedReminders) {
      if (!retainedKeys.has(getReminderKey(reminder))) {
        newReminders.push(await scheduleReminder(reminder));
      }
    }

    if (newReminders.length === 0 && retainedReminders.length === storedReminders.length) return;
    await database.runTransaction((connection) =>
      reminderRepository.replaceReminders(connection, [...retainedReminders, ...newReminders]),
    );
  }

  /**
   * Makes the scheduled notifications match the items and settings. Never rejects: the change
   * that preceded it is already committed, and the next call repairs a partial run.
   */
  function reconcileReminders() {
    return enqueueTask(applyExpectedReminders).catch(() => {});
  }

  /** Android allows a second prompt after a refusal, so the first one is recorded here. */
  async function getPermission() {
    const permission = await notifications.getPermission();
    const { hasRequestedNotifications } = await settingsService.getSettings();
    return permission === "undetermined" && hasRequestedNotifications ? "denied" : permission;
  }

  /** Shows the system prompt if reminders are on and it has never been answered. */
  async function requestPermissionOnce() {
    const { reminderLeadDays } = await settingsService.getSettings();
    if (reminderLeadDays === REMINDERS_OFF || (await getPermission()) !== "undetermined") return;
    await notifications.requestPermission();
    await settingsService.updateSettings({ hasRequestedNotifications: true });
    await reconcileReminders();
  }

  return { reconcileReminders, getPermission, requestPermissionOnce };
}
