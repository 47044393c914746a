import { screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import {
  createTestApp,
  findControl,
  findField,
  launchOnDetail,
  launchOnForm,
  launchWithItems,
} from "../support/renderApp";

test("the second item of a series takes at most 12 taps", async () => {
  const app = await launchOnForm();
  await app.fillFields({
    Name: "Drill",
    "Purchased at": "Hardware shop",
    "Storage location": "Garage",
  });
  await app.tapControls("Category", "Tools", "Currency, USD", /^EUR/);
  await app.pickDate("Purchase date", "2026-12-24");
  const initialTapCount = app.getTapCount();

  await app.tapControls("Save and add another");
  await waitFor(async () => expect(await findField("Name")).toHaveDisplayValue(""));
  expect(await findField("Name")).toHaveProp("autoFocus", true);
  await app.fillFields({ Name: "Jigsaw" });
  await app.tapNextKey("Name");
  await app.fillFields({ Brand: "Makita" });
  await app.tapNextKey("Brand");
  await app.fillFields({ Model: "DJV182" });
  await app.tapControls("Scan serial number");
  await app.scanCodes({ type: "code128", data: "0284417Y" });
  await app.tapControls("Use 0284417Y");
  await app.tapField("Price");
  await app.fillFields({ Price: "189" });
  await app.tapControls("2 years", "Camera");
  await screen.findByText("What does this show?");
  await app.tapControls("Photo", "Save");
  await findControl("Edit");

  expect(app.getTapCount() - initialTapCount).toBeLessThanOrEqual(12);
  expect((await app.listStoredItems())[1]).toMatchObject({
    name: "Jigsaw",
    brand: "Makita",
    model: "DJV182",
    serial: "0284417Y",
    category: { name: "Tools" },
    storageLocation: "Garage",
    purchasePlace: "Hardware shop",
    purchaseDate: "2026-12-24",
    priceMinor: 18900,
    currency: "EUR",
    warrantyExpiry: "2028-12-24",
    attachments: [{ kind: "photo" }],
  });
});

test("a serial is spelled out within 3 taps of launch", async () => {
  const app = await launchWithItems({ name: "Boiler", serial: "B0O" }, { name: "Kettle" });

  await app.tapField("Search items");
  await app.fillFields({ "Search items": "boiler" });
  await app.tapControls("Boiler", "Read out serial number B0O");

  expect(await screen.findByLabelText("Bravo, zero, Oscar")).toBeOnTheScreen();
  expect(app.getTapCount()).toBeLessThanOrEqual(3);
});

test("the Next key focuses the following field", async () => {
  const app = await launchOnForm();
  const focusInput = jest.spyOn(TextInput.prototype, "focus");

  await app.tapNextKey("Model");

  await waitFor(() =>
    expect(focusInput.mock.contexts.at(-1)?.props["aria-label"]).toBe("Serial number"),
  );
});

test("a chosen warranty length follows the purchase date", async () => {
  const app = await launchOnForm();

  await app.tapControls("2 years");
  await app.pickDate("Purchase date", "2024-02-29");

  expect(await findControl("Warranty expiry, Feb 28, 2026")).toBeOnTheScreen();
});

test("a picked expiry date no longer follows the purchase date", async () => {
  const app = await launchOnForm();
  await app.tapControls("2 years");

  await app.pickDate(/^Warranty expiry/, "2030-05-05");
  await app.tapControls("Today");

  expect(await findControl("Warranty expiry, May 5, 2030")).toBeOnTheScreen();
});

test("Lifetime replaces the expiry date", async () => {
  const app = await launchOnDetail({ warrantyExpiry: "2030-01-01" });

  await app.tapControls("Edit", "Lifetime", "Save");

  await screen.findByText("Does not expire");
  expect(await app.listStoredItems()).toMatchObject([
    { hasLifetimeWarranty: true, warrantyExpiry: null },
  ]);
});

test.each([
  ["Brand", "brand"],
  ["Purchased at", "purchasePlace"],
  ["Storage location", "storageLocation"],
])("%s suggests the owner's own values", async (label, field) => {
  const app = await launchWithItems({ [field]: "Großmarkt" }, { [field]: "Other" });
  await app.tapControls("Add");

  await app.tapField(label);
  await app.fillFields({ [label]: "gross" });
  await app.tapControls("Großmarkt");

  expect(await findField(label)).toHaveDisplayValue("Großmarkt");
});

test("a barcode from the collection fills the empty fields offline", async () => {
  const app = await createTestApp({ network: { isConnected: async () => false } });
  await app.addItem({ name: "Tissues", brand: "Acme", model: "T2", barcode: "036000291452" });
  await app.launchApp();

  await app.tapControls("Add");
  await app.fillFields({ Name: "Spare box", Barcode: "0036000291452" });

  await screen.findByText("Filled in from your Tissues");
  expect(await findField("Model")).toHaveDisplayValue("T2");
  expect(await findField("Name")).toHaveDisplayValue("Spare box");
});

describe("Duplicate", () => {
  const fields = {
    brand: "Makita",
    serial: "SN-1",
    priceMinor: 500,
    attachmentKinds: ["photo", "receipt"],
  };

  async function saveDuplicate(receiptChoice) {
    const app = await launchOnDetail(fields);
    await app.tapControls("Item menu", "Duplicate", receiptChoice, "Save");
    await waitFor(async () => expect(await app.listStoredItems()).toHaveLength(2));
    return { app, copy: (await app.listStoredItems())[1] };
  }

  test("copies all but the serial and the attachments", async () => {
    const { copy } = await saveDuplicate("Without receipt");

    expect(copy).toMatchObject({ brand: "Makita", priceMinor: 500, serial: null, attachments: [] });
  });

  test("gives a copied receipt its own file", async () => {
    const { app, copy } = await saveDuplicate("Copy receipt");

    expect(copy.attachments).toMatchObject([{ kind: "receipt" }]);
    expect(await app.listAttachmentFiles()).toHaveLength(3);
  });
});
