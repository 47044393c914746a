import { act, screen, waitFor } from "@testing-library/react-native";
import {
  createTestApp,
  findControl,
  launchApp,
  launchOnDetail,
  launchOnForm,
} from "../support/renderApp";

test.each([
  ["Copy serial number", "SN-1"],
  ["Copy model", "DHP486"],
  ["Copy barcode", "4006381333931"],
])("%s copies %s", async (controlName, expectedText) => {
  const copyText = jest.fn(async () => {});
  const fields = { serial: "SN-1", model: "DHP486", barcode: "4006381333931" };
  const app = await launchOnDetail(fields, { clipboard: { copyText } });

  await app.tapControls(controlName);

  expect(copyText).toHaveBeenCalledWith(expectedText);
});

test("hides the sections that have no value", async () => {
  await launchOnDetail({ name: "Lamp" });

  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
    "Lamp",
    "Product",
  ]);
});

test("shows a price of 0", async () => {
  await launchOnDetail({ priceMinor: 0 });

  expect(screen.getByText("$0.00")).toBeOnTheScreen();
});

test("shows the warranty's remaining days", async () => {
  await launchOnDetail({ warrantyExpiry: "2027-01-20" });

  expect(screen.getByText("10 days remaining")).toBeOnTheScreen();
});

describe("reminders", () => {
  test("permission is requested when the first warranty is saved, and not at launch", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Name: "Lamp" });
    await app.tapControls("1 year");
    expect(await app.notifications.getPermission()).toBe("undetermined");

    await app.tapControls("Save");

    expect(await screen.findByText("Reminder on Dec 11, 2027 at 9:00")).toBeOnTheScreen();
    expect(app.notifications.listScheduled()).toMatchObject([
      { fireAt: new Date("2027-12-11T09:00:00") },
    ]);
  });

  test("are scheduled when permission is granted in the system settings", async () => {
    const app = await launchOnDetail({ warrantyExpiry: "2028-01-10" });

    app.notifications.setPermission("granted");
    await app.returnToForeground();

    await waitFor(() => expect(app.notifications.listScheduled()).toHaveLength(1));
  });

  test("a tap that launches the app opens the item", async () => {
    const app = await createTestApp();
    app.notifications.emitTap((await app.addItem({ name: "Boiler" })).id);

    await app.launchApp();

    await findControl("Edit");
    expect(screen.getByRole("heading", { name: "Boiler" })).toBeOnTheScreen();
  });

  test("a tap for a deleted item says so", async () => {
    const app = await launchApp();

    await act(async () => app.notifications.emitTap("deleted-id"));

    expect(await screen.findByText("Item not found")).toBeOnTheScreen();
  });
});
