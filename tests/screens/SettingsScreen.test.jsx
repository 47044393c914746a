import { screen, waitFor } from "@testing-library/react-native";
import {
  createTestApp,
  findControl,
  launchApp,
  launchWithItems,
  waitUntilAbsent,
} from "../support/renderApp";

test("the default currency applies to a new item", async () => {
  const app = await launchApp();

  await app.tapControls("Settings", /^Default currency/);
  await app.fillFields({ "Search currencies": "yen" });
  await app.tapControls(/^JPY/, "Items", "Add manually");

  expect(await findControl("Currency, JPY")).toBeOnTheScreen();
});

test("the appearance reaches the system's views", async () => {
  const setColorScheme = jest.fn();
  const app = await launchApp({ appearance: { setColorScheme, hideSplashScreen: () => {} } });

  await app.tapControls("Settings", /^Appearance/, "Dark");

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith("dark"));
});

test("a new lead time reschedules the reminders", async () => {
  const app = await launchWithItems({ warrantyExpiry: "2028-01-10" });

  await app.tapControls("Settings", /^Warranty reminder/, "7 days before");

  await waitFor(() =>
    expect(app.notifications.listScheduled()).toMatchObject([
      { fireAt: new Date("2028-01-03T09:00:00") },
    ]),
  );
});

test("denied notifications are named, with a link to the system settings", async () => {
  const openSettings = jest.fn();
  const app = await launchApp({ linking: { openSettings } });
  app.notifications.setPermission("denied");

  await app.tapControls("Settings", "Notifications off in system settings");

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe("Create backup", () => {
  async function shareBackup(...answers) {
    const app = await launchWithItems({ name: "Kettle" });
    await app.tapControls("Settings", "Create backup", ...answers);
    await waitUntilAbsent("Did you save the backup?");
    return app;
  }

  test("Done records the date, and later edits are counted", async () => {
    const app = await shareBackup("Done");
    await screen.findByText("Last backup Jan 10, 2027");

    await app.addItem();
    await app.launchApp();
    await app.tapControls("Settings");

    expect(await screen.findByText("1 item changed since")).toBeOnTheScreen();
  });

  test("Not saved records nothing", async () => {
    const app = await shareBackup("Not saved");

    expect((await app.settingsService.getSettings()).lastBackupAt).toBeNull();
  });

  test("Share again shares the same file", async () => {
    const app = await shareBackup("Share again", "Done");

    const [firstShare, secondShare] = app.sharing.sharedFiles;
    expect(secondShare).toEqual(firstShare);
  });

  test("includes the items that a filter hides", async () => {
    const app = await launchWithItems({ name: "Kettle" }, { name: "Lamp" });
    await app.fillFields({ "Search items": "kettle" });
    await waitUntilAbsent("Lamp");

    await app.tapControls("Settings", "Create backup");

    expect(await screen.findByText(/holds 2 items/)).toBeOnTheScreen();
  });

  test("keeps the screen awake until Cancel stops it", async () => {
    const keepAwake = { acquireWakeLock: jest.fn(), releaseWakeLock: jest.fn() };
    const app = await createTestApp({ keepAwake });
    await app.addItem({ attachmentKinds: ["photo", "photo"] });
    await app.launchApp();
    let finishRead;
    app.fileSystem.readBase64 = () => new Promise((resolve) => (finishRead = resolve));
    await app.tapControls("Settings", "Create backup");
    await waitFor(() => expect(finishRead).toBeDefined());
    expect(keepAwake.releaseWakeLock).not.toHaveBeenCalled();

    await app.tapControls("Cancel");
    finishRead("");

    await waitUntilAbsent("Creating backup");
    expect(keepAwake.releaseWakeLock).toHaveBeenCalledTimes(1);
    expect(app.sharing.sharedFiles).toEqual([]);
  });
});

test("the list prompts for a backup after 30 days, until dismissed", async () => {
  const app = await launchWithItems({ name: "Kettle" });
  app.clock.setNow("2027-02-09T12:00:00");
  await app.returnToForeground();
  await screen.findByText("Changes to 1 item are not in any backup.");

  await app.tapControls("Not now");

  await waitUntilAbsent(/not in any backup/);
});
