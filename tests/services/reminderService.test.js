import { REMINDERS_OFF } from "@/constants/settings";
import { addCalendarDays } from "@/utils/calendarDate";
import { restoreBackup, buildItemRecord } from "../support/backupFiles";
import { createTestServices } from "../support/createTestServices";

let services;

beforeEach(async () => {
  services = await createTestServices();
  services.notifications.setPermission("granted");
});

const listFireTimes = () => services.notifications.listScheduled().map(({ fireAt }) => fireAt);

async function setLeadDays(reminderLeadDays) {
  await services.settingsService.updateSettings({ reminderLeadDays });
  await services.reminderService.reconcileReminders();
}

test.each([
  [0, "2027-06-30T09:00:00"],
  [7, "2027-06-23T09:00:00"],
  [30, "2027-05-31T09:00:00"],
  [60, "2027-05-01T09:00:00"],
])("a lead time of %i days schedules for %s local time", async (leadDays, expectedTime) => {
  await services.addItem({ warrantyExpiry: "2027-06-30" });

  await setLeadDays(leadDays);

  expect(listFireTimes()).toEqual([new Date(expectedTime)]);
});

test.each([
  ["08:59", 1],
  ["09:00", 0],
])("at %s on the reminder's day, %i is scheduled", async (time, expectedCount) => {
  services.clock.setNow(`2027-01-10T${time}:00`);

  await services.addItem({ warrantyExpiry: "2027-02-09" });

  expect(listFireTimes()).toHaveLength(expectedCount);
});

test("the reminder table holds the notification's id", async () => {
  const { id } = await services.addItem({ warrantyExpiry: "2028-01-01" });

  const [notificationId] = await services.notifications.listScheduledIds();
  expect(
    await services.connection.getAllRows("SELECT item_id, notification_id FROM reminders"),
  ).toEqual([{ item_id: id, notification_id: notificationId }]);
});

test.each([
  ["deleting the item", (item) => services.itemService.deleteItemsByIds([item.id])],
  [
    "selling it",
    (item) => services.itemService.updateItemsByIds([item.id], { ownershipStatus: "sold" }),
  ],
  [
    "a lifetime warranty",
    (item) => services.itemService.saveItem({ ...item, hasLifetimeWarranty: true }),
  ],
  ["turning reminders off", () => setLeadDays(REMINDERS_OFF)],
])("%s cancels the reminder", async (_name, changeItem) => {
  await changeItem(await services.addItem({ warrantyExpiry: "2028-01-01" }));

  expect(listFireTimes()).toEqual([]);
});

test("renaming the item renews the notification's text", async () => {
  const item = await services.addItem({ warrantyExpiry: "2028-01-01" });

  await services.itemService.saveItem({ ...item, name: "Boiler" });

  expect(services.notifications.listScheduled()).toMatchObject([
    { body: "The warranty for Boiler ends on Jan 1, 2028." },
  ]);
});

describe("with 100 future expiries", () => {
  const getExpiry = (index) => addCalendarDays("2027-03-01", index);
  const listScheduledIndexes = () =>
    services.notifications
      .listScheduled()
      .map(({ itemId }) => Number(itemId))
      .sort((first, second) => first - second);
  const listIndexesFrom = (firstIndex) =>
    Array.from({ length: 60 }, (_, index) => firstIndex + index);

  beforeEach(() => {
    const items = Array.from({ length: 100 }, (_, index) =>
      buildItemRecord({ id: String(index), warrantyExpiry: getExpiry(index) }),
    );
    return restoreBackup(services, { items });
  });

  test("the soonest 60 are scheduled", () => {
    expect(listScheduledIndexes()).toEqual(listIndexesFrom(0));
  });

  test("the 60 are refilled once some have fired", async () => {
    services.clock.setNow("2027-02-08T12:00:00");

    await services.reminderService.reconcileReminders();

    expect(listScheduledIndexes()).toEqual(listIndexesFrom(10));
  });
});

test("a change of time zone moves the reminder to 9:00 there", async () => {
  setTimeZone("Europe/Berlin");
  await services.addItem({ warrantyExpiry: "2027-06-30" });

  setTimeZone("Asia/Tokyo");
  await services.reminderService.reconcileReminders();

  expect(listFireTimes()).toEqual([new Date("2027-05-31T00:00:00Z")]);
});

test("a reminder that the system is delivering late is not cancelled", async () => {
  await services.addItem({ warrantyExpiry: "2027-06-30" });

  services.clock.setNow("2027-05-31T09:05:00");
  await services.reminderService.reconcileReminders();

  expect(listFireTimes()).toHaveLength(1);
});

test("the item is saved when scheduling fails, and the next run schedules it", async () => {
  jest
    .spyOn(services.notifications, "scheduleNotification")
    .mockRejectedValueOnce(new Error("Injected failure"));

  expect(await services.addItem({ warrantyExpiry: "2028-01-01" })).not.toBeNull();
  await services.reminderService.reconcileReminders();

  expect(listFireTimes()).toHaveLength(1);
});

test("a refused prompt is not shown again, although Android would allow it", async () => {
  services.notifications.setPermission("undetermined");
  services.notifications.setPromptAnswer("undetermined");

  await services.reminderService.requestPermissionOnce();

  expect(await services.reminderService.getPermission()).toBe("denied");
});
