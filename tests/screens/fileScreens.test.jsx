import { screen, waitFor } from "@testing-library/react-native";
import { buildAttachmentRecord, buildBackup, buildItemRecord } from "../support/backupFiles";
import {
  createTestApp,
  findControl,
  launchApp,
  launchOnDetail,
  launchWithItems,
} from "../support/renderApp";

async function pickFile(app, controlName, content) {
  app.documentPicker.setNextFile("picked-file", content);
  await app.tapControls(controlName);
}

async function readSharedText(app) {
  await waitFor(() => expect(app.sharing.sharedFiles).toHaveLength(1));
  return Buffer.from(app.fileSystem.readFile(app.sharing.sharedFiles[0].uri)).toString();
}

describe("restore", () => {
  const backupJson = JSON.stringify(
    buildBackup({ items: [buildItemRecord()], attachments: [buildAttachmentRecord()] }),
  );

  test("says what each choice would do, and ends with a summary", async () => {
    const app = await launchWithItems({ name: "Kettle" });
    await app.tapControls("Settings");

    await pickFile(app, "Restore from backup", backupJson);
    await screen.findByText("Adds 1 item and 1 attachment. Nothing is deleted.");
    expect(screen.getByText(/^Removes the 1 item on this phone/)).toBeOnTheScreen();
    await app.tapControls("Merge");

    expect(await screen.findByText("1 item and 1 attachment restored.")).toBeOnTheScreen();
    expect(await app.listStoredItems()).toHaveLength(2);
  });

  test("on a new phone, asks for notifications so that the reminders come back", async () => {
    const app = await launchApp();
    const items = [buildItemRecord({ warrantyExpiry: "2030-01-01" })];

    await pickFile(app, "Restore from backup", JSON.stringify(buildBackup({ items })));
    await app.tapControls("Merge");

    await waitFor(() => expect(app.notifications.listScheduled()).toHaveLength(1));
  });

  test("leaving without a choice leaves no file", async () => {
    const app = await launchApp();
    await pickFile(app, "Restore from backup", backupJson);
    await findControl("Merge");

    await app.tapControls("Back");

    await waitFor(() => expect([...app.fileSystem.files.keys()]).toEqual([]));
  });

  test("a wrong file is refused with its cause, and another can be chosen", async () => {
    const app = await launchApp();

    await pickFile(app, "Restore from backup", backupJson.slice(0, -20));
    await screen.findByText("Not a valid backup");
    expect(screen.getByText(/The file ends too early/)).toBeOnTheScreen();
    await pickFile(app, "Choose another file", backupJson);

    expect(await findControl("Merge")).toBeOnTheScreen();
  });

  test("a restore that failed can be tried again with its images", async () => {
    const app = await launchApp();
    await pickFile(app, "Restore from backup", backupJson);
    await findControl("Merge");
    jest
      .spyOn(app.connection, "runStatementBatch")
      .mockRejectedValueOnce(new Error("database or disk is full"));

    await app.tapControls("Merge");
    await screen.findByText("Not enough storage");
    await app.tapControls("Try again", "Merge", "Show items");

    expect(await app.listAttachmentFiles()).toHaveLength(1);
  });
});

describe("import", () => {
  test("asks about an ambiguous date before it imports", async () => {
    const app = await launchApp();
    await pickFile(app, "Import spreadsheet", "Name,Bought\nKettle,03/04/2025");
    expect(await screen.findByRole("button", { name: "Answer the question above" })).toBeDisabled();

    await app.tapControls("Day first");
    await screen.findByText("Apr 3, 2025");
    await app.tapControls("Import 1 item");

    await screen.findByText("Import complete");
    expect(await app.listStoredItems()).toMatchObject([{ purchaseDate: "2025-04-03" }]);
  });

  test("imports a file without headers once its columns are assigned", async () => {
    const app = await launchApp();
    await pickFile(app, "Import spreadsheet", "Kettle,K-100\nToaster,T-200");

    await app.toggleSwitch("First row holds column names");
    await app.tapControls(/^Column 1/, "Name", /^Column 2/, "Model number", "Import 2 items");

    await screen.findByText("Import complete");
    expect(await app.listStoredItems()).toMatchObject([
      { name: "Kettle", model: "K-100" },
      { name: "Toaster" },
    ]);
  });

  test("the summary names the row and column of an unreadable cell", async () => {
    const app = await launchApp();
    await pickFile(app, "Import spreadsheet", "Name,Cost\nKettle,a gift");

    await app.tapControls("Import 1 item");

    await screen.findByText("Import complete");
    expect(screen.getByText(/^Row 2, Cost: "a gift" goes to Notes/)).toBeOnTheScreen();
  });
});

describe("report", () => {
  test("a 25-item location is reported in at most 10 taps", async () => {
    const app = await createTestApp();
    for (let index = 0; index < 25; index += 1)
      await app.addItem({ storageLocation: "Garage", priceMinor: 1000 });
    await app.addItem({ name: "Kettle", storageLocation: "Kitchen", priceMinor: 1000 });
    await app.launchApp();

    await app.tapControls(
      "Filters",
      "Storage location",
      "Garage",
      "Apply",
      "List menu",
      "Select all",
      "Report",
      "Create PDF",
    );

    const reportHtml = await readSharedText(app);
    expect(reportHtml).toContain("$250.00");
    expect(reportHtml).not.toContain("Kettle");
    expect(app.getTapCount()).toBeLessThanOrEqual(10);
  });

  test("the buyer's sheet shows the price only when it is turned on", async () => {
    const app = await launchOnDetail({ priceMinor: 1999, storageLocation: "Safe" });

    await app.tapControls("Item menu", "Buyer's sheet");
    await app.toggleSwitch("Price");
    await app.tapControls("Create PDF");

    const reportHtml = await readSharedText(app);
    expect(reportHtml).toContain("$19.99");
    expect(reportHtml).not.toContain("Safe<");
  });
});
