import * as Notifications from "expo-notifications";
import { createNotifications } from "@/platform/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildResponse = (itemId) => ({
  notification: { request: { content: { data: { itemId } } } },
});

beforeEach(() => jest.clearAllMocks());

test("schedules a date trigger on the channel, with the item's id", async () => {
  const fireAt = new Date("2027-05-31T09:00:00");

  await createNotifications().scheduleNotification({
    itemId: "item-1",
    title: "Title",
    body: "Body",
    fireAt,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "Title", body: "Body", data: { itemId: "item-1" } },
    trigger: { type: "date", date: fireAt, channelId: "warranty-reminders" },
  });
});

test("creates the channel before the permission prompt", async () => {
  await createNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
])("maps the permission %j to %s", async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expectedStatus);
});

test("reports the tap that launched the app and later ones, and clears each", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse("cold"));

  createNotifications().subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse("warm"));

  expect(listener.mock.calls).toEqual([["cold"], ["warm"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test("shows a notification that fires in the foreground", async () => {
  createNotifications();

  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
