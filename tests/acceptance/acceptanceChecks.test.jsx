import { screen, waitFor } from "@testing-library/react-native";
import { FAKE_BARCODES } from "../../dev/fakeLookup";
import { snapshotCollection } from "../support/collectionSnapshot";
import {
  createTestApp,
  findControl,
  findField,
  launchApp,
  launchOnDetail,
  launchOnForm,
  launchWithItems,
  waitUntilAbsent,
} from "../support/renderApp";

test("1. a fresh install shows the empty state with both ways to add", async () => {
  await launchApp();

  expect(await screen.findByText("No items yet")).toBeOnTheScreen();
  expect(await findControl("Scan barcode")).toBeOnTheScreen();
  expect(await findControl("Add manually")).toBeOnTheScreen();
});

test("2. an item with only a name is listed without a warranty badge", async () => {
  const app = await launchOnForm();

  await app.fillFields({ Name: "Cordless drill" });
  await app.tapControls("Save");
  await findControl("Edit");
  await app.tapControls("Back");

  expect(await findControl("Cordless drill")).not.toHaveTextContent(/Active|Expire|Lifetime/);
});

test("3. scanning a supported EAN-13 opens the prefilled form", async () => {
  const app = await launchApp();

  await app.tapControls("Scan barcode");
  await app.scanCodes({ type: "ean13", data: FAKE_BARCODES.headphones });

  expect(await screen.findByDisplayValue("Wireless headphones")).toBeOnTheScreen();
  expect(await findField("Brand")).toHaveDisplayValue("Sony");
  expect(await findField("Barcode")).toHaveDisplayValue(FAKE_BARCODES.headphones);
});

test("4. a lookup in airplane mode says so and keeps the barcode", async () => {
  const app = await launchOnForm({ network: { isConnected: async () => false } });

  await app.fillFields({ Barcode: "4006381333931" });
  await app.tapControls("Look up");

  expect(await screen.findByText("Lookup unavailable offline")).toBeOnTheScreen();
  expect(await findField("Barcode")).toHaveDisplayValue("4006381333931");
});

test("5. the same serial and brand warns, and Open it shows the existing item", async () => {
  const app = await launchWithItems({ name: "First drill", serial: "SN-4471", brand: "Acme" });

  await app.tapControls("Add");
  await app.fillFields({ Name: "Second drill", Brand: "Acme", "Serial number": "SN-4471" });
  await app.tapControls("Save");
  await screen.findByText("An item with this serial exists");
  await app.tapControls("Open it");

  expect(await screen.findByRole("heading", { name: "First drill" })).toBeOnTheScreen();
});

test("6. a wrong check digit shows the message", async () => {
  const app = await launchOnForm();

  await app.fillFields({ Barcode: "4006381333932" });

  expect(await screen.findByText("Check the barcode digits")).toBeOnTheScreen();
});

test("7. searching a word of the notes lists only that item", async () => {
  const app = await launchWithItems(
    { name: "Ladder", notes: "garage shelf" },
    { name: "Kettle" },
    { name: "Lamp" },
  );
  await screen.findByText("Kettle");

  await app.fillFields({ "Search items": "garage" });

  await waitUntilAbsent("Kettle");
  expect(screen.queryByText("Lamp")).toBeNull();
  expect(screen.getByText("Ladder")).toBeOnTheScreen();
});

test("8. a warranty that ends in 10 days has its badge and passes the expiring filter", async () => {
  const app = await launchWithItems(
    { name: "Camera", warrantyExpiry: "2027-01-20" },
    { name: "Kettle" },
  );
  await screen.findByText("Kettle");

  await app.tapControls("Filters", "Expiring", "Apply");

  await waitUntilAbsent("Kettle");
  expect(await findControl("Camera")).toHaveTextContent(/Expires in 10 days/);
});

test("9. deleting an item removes it and its image files", async () => {
  const app = await launchOnDetail({ attachmentKinds: ["receipt", "receipt"] });
  expect(await app.listAttachmentFiles()).toHaveLength(2);

  await app.tapControls("Delete", "Delete item");

  expect(await screen.findByText("No items yet")).toBeOnTheScreen();
  expect(await app.listAttachmentFiles()).toEqual([]);
});

test("10. deleting a category moves its items to Uncategorized", async () => {
  const app = await createTestApp();
  const { id: categoryId } = await app.categoryService.saveCategory({ name: "Kitchen" });
  for (const name of ["Kettle", "Toaster", "Blender"]) await app.addItem({ name, categoryId });
  await app.launchApp();

  await app.tapControls("Categories", "More for Kitchen", "Delete", "Move items and delete");
  await findControl("Uncategorized, 3 items");
  await app.tapControls("Items");

  await waitFor(() => expect(screen.getAllByText("Uncategorized")).toHaveLength(3));
});

test("11. five items and their images return unchanged from a backup", async () => {
  const app = await launchWithItems(
    ...[1, 2, 3, 4, 5].map((number) => ({
      name: `Item ${number}`,
      attachmentKinds: ["photo", "receipt"],
    })),
  );
  const expectedSnapshot = await snapshotCollection(app);

  await app.tapControls("Settings", "Create backup", "Done");
  const [backupFile] = app.sharing.sharedFiles;
  app.documentPicker.setNextFile(backupFile.name, app.fileSystem.readFile(backupFile.uri));
  await app.tapControls("Items", "List menu", "Select all", "Actions", "Delete", "Delete 5 items");
  await screen.findByText("No items yet");
  await app.tapControls("Restore from backup", "Replace all", "Replace everything", "Show items");

  expect(await screen.findByText("Item 5")).toBeOnTheScreen();
  expect(await snapshotCollection(app)).toEqual(expectedSnapshot);
});

test("12. the scanner explains a denied camera permission", async () => {
  const app = await launchApp();
  app.camera.setPermission("denied");

  await app.tapControls("Scan barcode");

  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
  expect(await findControl("Open Settings")).toBeOnTheScreen();
  expect(await findControl("Enter manually")).toBeOnTheScreen();
});

test("a date picked with this platform's picker is saved", async () => {
  const app = await launchOnForm();

  await app.fillFields({ Name: "Lamp" });
  await app.pickDate("Purchase date", "2024-03-23");
  await app.tapControls("Save");

  expect(await screen.findByText("Mar 23, 2024")).toBeOnTheScreen();
});
