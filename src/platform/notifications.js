import * as Notifications from "expo-notifications";
import { toPermissionStatus } from "./permissionStatus";

const CHANNEL_ID = "warranty-reminders";

/** Does nothing on iOS. Android 13+ shows the permission prompt only once a channel exists. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Warranty reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNotifications() {
  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async scheduleNotification({ itemId, title, body, fireAt }) {
      await createChannel();
      return Notifications.scheduleNotificationAsync({
        content: { title, body, data: { itemId } },
        trigger: { type: "date", date: fireAt, channelId: CHANNEL_ID },
      });
    },
    cancelNotification: (notificationId) =>
      Notifications.cancelScheduledNotificationAsync(notificationId),

    /** Also reports the tap that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data.itemId);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
