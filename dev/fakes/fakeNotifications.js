import { createFakePermission } from "./fakePermission";

const MAX_PENDING_COUNT = 64;
const DELIVERY_DELAY_MS = 15 * 60 * 1000;

/** Like iOS, holds 64 notifications and rejects a past date. Like Android, delivers late. */
export function createFakeNotifications(clock) {
  const scheduled = new Map();
  let scheduleCount = 0;
  let tapListener = null;
  let launchItemId = null;

  return {
    ...createFakePermission(),
    async listScheduledIds() {
      for (const [notificationId, { fireAt }] of scheduled) {
        if (clock.getNow() - fireAt > DELIVERY_DELAY_MS) scheduled.delete(notificationId);
      }
      return [...scheduled.keys()];
    },
    async scheduleNotification(notification) {
      if (scheduled.size >= MAX_PENDING_COUNT) {
        throw new Error(`Pending notification count exceeds ${MAX_PENDING_COUNT}`);
      }
      if (notification.fireAt <= clock.getNow()) {
        throw new Error(`fireAt is in the past: ${notification.fireAt.toISOString()}`);
      }
      scheduleCount += 1;
      const notificationId = `notification-${scheduleCount}`;
      scheduled.set(notificationId, notification);
      return notificationId;
    },
    cancelNotification: async (notificationId) => void scheduled.delete(notificationId),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchItemId) listener(launchItemId);
      launchItemId = null;
      return () => {
        tapListener = null;
      };
    },

    // Controls that the real adapter does not have.
    listScheduled: () => [...scheduled.values()],
    /** Before the app has subscribed, this is a cold start from the notification. */
    emitTap(itemId) {
      if (tapListener) tapListener(itemId);
      else launchItemId = itemId;
    },
  };
}
