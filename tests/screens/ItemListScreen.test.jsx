import { screen, waitFor } from "@testing-library/react-native";
import { ITEM_PAGE_SIZE } from "@/constants/limits";
import { seedGeneratedItems } from "../../dev/sampleData/seedGeneratedItems";
import {
  createTestApp,
  emitEvent,
  findControl,
  launchWithItems,
  waitUntilAbsent,
} from "../support/renderApp";

function getListedItems() {
  return screen.UNSAFE_root.findAll((node) => node.props.testID === "item-list")[0].props.data;
}

test("the tiles show the count and the value in each currency", async () => {
  await launchWithItems(
    { priceMinor: 450, quantity: 10 },
    { priceMinor: 1870000, currency: "JPY" },
  );

  expect(await screen.findByText("$45")).toBeOnTheScreen();
  expect(screen.getByText("+ ¥18,700")).toBeOnTheScreen();
  expect(screen.getByText("2")).toBeOnTheScreen();
});

test("the expiring tile filters the list, and the filter icon counts it", async () => {
  const app = await launchWithItems(
    { name: "Camera", warrantyExpiry: "2027-01-20" },
    { name: "Kettle" },
  );

  await app.tapControls("Expiring soon, 1");

  await waitUntilAbsent("Kettle");
  expect(await findControl("Filters, 1 active")).toBeOnTheScreen();
});

test("badges move on when the app is resumed the next day", async () => {
  const app = await launchWithItems({ warrantyExpiry: "2027-01-10" });
  await screen.findByText("Expires today");

  app.clock.setNow("2027-01-11T08:00:00");
  await app.returnToForeground();

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
});

test("quick typing causes one search", async () => {
  const app = await launchWithItems({ name: "Kettle" });
  await screen.findByText("Kettle");
  const getAllRows = jest.spyOn(app.connection, "getAllRows");
  const searchField = screen.getByLabelText("Search items");

  for (const text of ["z", "zz", "zzz"]) await emitEvent(searchField, "changeText", text);

  await screen.findByText("No matching items");
  expect(getAllRows.mock.calls.filter(([sql]) => sql.includes("WITH matches"))).toHaveLength(1);
});

test("the no-results state clears the search", async () => {
  const app = await launchWithItems({ name: "Kettle" });
  await app.fillFields({ "Search items": "zzz" });

  await app.tapControls("Clear search");

  expect(await screen.findByText("Kettle")).toBeOnTheScreen();
});

test("a row shows the hidden field that the search matched", async () => {
  const app = await launchWithItems({ serial: "SN-4471" });

  await app.fillFields({ "Search items": "sn4471" });

  expect(await screen.findByText("Serial: SN-4471")).toBeOnTheScreen();
});

test("the sort is remembered after a relaunch", async () => {
  const app = await launchWithItems({ name: "Axe" }, { name: "Zither" });
  await app.tapControls("Sort", "Name");

  await app.launchApp();

  await screen.findByText("Axe");
  expect(getListedItems().map(({ name }) => name)).toEqual(["Axe", "Zither"]);
});

test("loads one page at first, and the next at the end of the list", async () => {
  const app = await createTestApp();
  const items = await seedGeneratedItems(app, 300);
  await app.launchApp();
  await screen.findByText("Purchase value");
  expect(items.length).toBeGreaterThan(2 * ITEM_PAGE_SIZE);
  expect(getListedItems()).toHaveLength(ITEM_PAGE_SIZE);

  await emitEvent(screen.getByTestId("item-list"), "endReached");

  await waitFor(() => expect(getListedItems()).toHaveLength(2 * ITEM_PAGE_SIZE));
});

test("a failed read offers a retry", async () => {
  const app = await launchWithItems({ name: "Kettle" });
  await screen.findByText("Kettle");
  jest.spyOn(app.connection, "getAllRows").mockRejectedValueOnce(new Error("disk I/O error"));
  await app.fillFields({ "Search items": "kettle" });

  await app.tapControls("Try again");

  expect(await screen.findByText("Kettle")).toBeOnTheScreen();
});

test("a sold item leaves the list, and search still finds it with its status", async () => {
  const app = await launchWithItems({ name: "Bike" }, { name: "Kettle" });

  await app.tapControls("Bike", "Item menu", "Change status", "Sold", "Save status");
  await screen.findByText("Sold on Jan 10, 2027");
  await app.tapControls("Back");
  await waitUntilAbsent("Bike");
  await app.fillFields({ "Search items": "bike" });

  expect(await findControl("Bike")).toHaveTextContent(/Sold/);
});

describe("selection", () => {
  async function selectFirstOfTwo() {
    const app = await launchWithItems({ name: "Kettle" }, { name: "Lamp" });
    await emitEvent(await findControl("Kettle"), "longPress");
    await screen.findByText("1 selected");
    return app;
  }

  test("Select all takes the matches that are not loaded", async () => {
    const app = await createTestApp();
    const items = await seedGeneratedItems(app, 120);
    await app.launchApp();

    await app.tapControls("List menu", "Select", "Select all");

    const ownedCount = items.filter(({ ownershipStatus }) => ownershipStatus === "owned").length;
    expect(await screen.findByText(`${ownedCount} selected`)).toBeOnTheScreen();
  });

  test.each([
    [["Change category", "Tools"], { category: { name: "Tools" } }],
    [
      ["Change status", "Lost or stolen", "Save status"],
      { ownershipStatus: "lost", ownershipStatusDate: "2027-01-10" },
    ],
  ])("%j changes only the selected item", async (controlNames, expectedFields) => {
    const app = await selectFirstOfTwo();

    await app.tapControls("Actions", ...controlNames);

    await screen.findByText("1 item updated");
    expect(await app.listStoredItems()).toMatchObject([
      expectedFields,
      { category: null, ownershipStatus: "owned" },
    ]);
  });

  test("Change location accepts a new location", async () => {
    const app = await selectFirstOfTwo();

    await app.tapControls("Actions", "Change location");
    await app.fillFields({ "Search or type a new location": "Attic" });
    await app.tapControls('Use "Attic"');

    await screen.findByText("1 item updated");
    expect(await app.listStoredItems()).toMatchObject([
      { storageLocation: "Attic" },
      { storageLocation: null },
    ]);
  });

  test("Export spreadsheet holds only the selected item", async () => {
    const app = await selectFirstOfTwo();

    await app.tapControls("Actions", "Export spreadsheet");

    await waitFor(() => expect(app.sharing.sharedFiles).toHaveLength(1));
    const csvText = Buffer.from(app.fileSystem.readFile(app.sharing.sharedFiles[0].uri)).toString();
    expect(csvText).toContain("Kettle");
    expect(csvText).not.toContain("Lamp");
  });
});
