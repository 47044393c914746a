import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  findControl,
  findField,
  launchOnDetail,
  launchOnForm,
  launchWithItems,
} from "../support/renderApp";

async function saveAndGetItem(app) {
  await app.tapControls("Save");
  await findControl("Edit");
  return (await app.listStoredItems()).at(-1);
}

test("saves every field", async () => {
  const app = await launchOnForm();
  await app.fillFields({
    Name: " Drill ",
    Brand: "Makita",
    Model: "DHP486",
    "Serial number": "SN-1",
    Barcode: "4 006381 333931",
    Price: "1.299,00",
    Quantity: "2",
    "Purchased at": "Hardware shop",
    "Storage location": "Garage",
    Notes: "Blue case",
  });
  await app.tapControls("Currency, USD", /^EUR/, "Category", "Tools");
  await app.pickDate("Purchase date", "2026-06-07");
  await app.pickDate("Warranty expiry", "2028-06-07");

  expect(await saveAndGetItem(app)).toMatchObject({
    name: "Drill",
    brand: "Makita",
    model: "DHP486",
    serial: "SN-1",
    barcode: "4006381333931",
    priceMinor: 129900,
    currency: "EUR",
    quantity: 2,
    purchasePlace: "Hardware shop",
    storageLocation: "Garage",
    notes: "Blue case",
    category: { name: "Tools", icon: "hammer-wrench" },
    purchaseDate: "2026-06-07",
    warrantyExpiry: "2028-06-07",
  });
});

test("shows every invalid field's error at once, and saves nothing", async () => {
  const app = await launchOnForm();

  await app.fillFields({ Barcode: "12345", Price: "-5", Quantity: "0" });
  await app.tapControls("Save");

  expect(await screen.findByText("A barcode has 8, 12 or 13 digits")).toBeOnTheScreen();
  expect(screen.getByText("The price can't be negative")).toBeOnTheScreen();
  expect(screen.getByText("Enter a whole number from 1 to 99,999")).toBeOnTheScreen();
  expect(await app.listStoredItems()).toEqual([]);
});

test("saves a wrong check digit after confirmation", async () => {
  const app = await launchOnForm();

  await app.fillFields({ Name: "Pen", Barcode: "4006381333932" });
  await app.tapControls("Save", "Save anyway");

  await findControl("Edit");
  expect(await app.listStoredItems()).toMatchObject([{ barcode: "4006381333932" }]);
});

test("saves a duplicate serial after Save anyway", async () => {
  const app = await launchWithItems({ serial: "SN-4471", brand: "Acme" });

  await app.tapControls("Add");
  await app.fillFields({ Name: "Second", Brand: "ACME", "Serial number": "sn-4471 " });
  await app.tapControls("Save", "Save anyway");

  await findControl("Edit");
  expect(await app.listStoredItems()).toHaveLength(2);
});

test("refuses a warranty that ends before the purchase", async () => {
  const app = await launchOnForm();

  await app.fillFields({ Name: "Lamp" });
  await app.pickDate("Warranty expiry", "2026-01-01");
  await app.tapControls("Today");

  expect(
    await screen.findByText("The warranty can't end before the purchase date"),
  ).toBeOnTheScreen();
});

test("warns about a future purchase date and still saves it", async () => {
  const app = await launchOnForm();

  await app.fillFields({ Name: "Lamp" });
  await app.pickDate("Purchase date", "2027-02-01");

  expect(screen.getByText("This date is in the future")).toBeOnTheScreen();
  expect(await saveAndGetItem(app)).toMatchObject({ purchaseDate: "2027-02-01" });
});

test("clears a date that was set by mistake", async () => {
  const app = await launchOnDetail({ purchaseDate: "2026-06-07" });

  await app.tapControls("Edit", "Clear purchase date");

  expect(await saveAndGetItem(app)).toMatchObject({ purchaseDate: null });
});

test("an edit keeps the fields that were not touched", async () => {
  const app = await launchOnDetail({
    serial: "SN-1",
    priceMinor: 0,
    purchaseDate: "2026-06-07",
    lookupSource: "lookup",
    attachmentKinds: ["label"],
  });

  await app.tapControls("Edit");
  await app.fillFields({ Name: "Hammer drill" });

  expect(await saveAndGetItem(app)).toEqual({
    ...app.item,
    name: "Hammer drill",
    updatedAt: expect.any(String),
  });
});

test("a double tap on Save creates one item", async () => {
  const app = await launchOnForm();
  await app.fillFields({ Name: "Lamp" });
  const saveButton = await findControl("Save");

  await act(async () => [1, 2].forEach(() => fireEvent.press(saveButton)));

  await findControl("Edit");
  expect(await app.listStoredItems()).toHaveLength(1);
});

test("a full database shows Not enough storage and keeps the form", async () => {
  const app = await launchOnForm();
  await app.connection.executeScript("PRAGMA max_page_count = 1");

  await app.fillFields({ Name: "Lamp", Notes: "é".repeat(4000) });
  await app.tapControls("Save");

  await screen.findByText("Not enough storage");
  await app.tapControls("OK");
  expect(await findField("Name")).toHaveDisplayValue("Lamp");
});

test("creates a category from the picker and selects it", async () => {
  const app = await launchOnForm();

  await app.tapControls("Category", "New category…");
  await app.fillFields({ "Category name": "Garden" });
  await app.tapControls("Save category");

  expect(await findControl("Category, Garden")).toBeOnTheScreen();
});

test.each(["Serial number", "Model"])("%s has no autocorrect", async (label) => {
  await launchOnForm();

  expect(await findField(label)).toHaveProp("autoCorrect", false);
});

describe("unsaved changes", () => {
  test("Cancel leaves an untouched form at once", async () => {
    const app = await launchOnForm();

    await app.tapControls("Cancel");

    expect(await screen.findByText("No items yet")).toBeOnTheScreen();
  });

  test("Keep editing retains the typed text", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Name: "Lamp" });

    await app.tapControls("Cancel", "Keep editing");

    expect(await findField("Name")).toHaveDisplayValue("Lamp");
  });

  test("the back gesture asks too", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Name: "Lamp" });
    const [formScreen] = screen.UNSAFE_root.findAll(
      (node) => node.props.preventNativeDismiss === true,
    );

    await act(async () =>
      formScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
    );

    expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
  });

  test("typed text comes back after the app is killed", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Name: "Lamp" });
    await waitFor(async () => expect(await app.draftService.listDrafts()).toHaveLength(1));

    await app.launchApp();

    expect(await findField("Name")).toHaveDisplayValue("Lamp");
  });

  test("a discarded form does not come back", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Name: "Lamp" });
    await waitFor(async () => expect(await app.draftService.listDrafts()).toHaveLength(1));
    await app.tapControls("Cancel", "Discard");
    await screen.findByText("No items yet");

    await app.launchApp();

    expect(await screen.findByText("No items yet")).toBeOnTheScreen();
  });
});
