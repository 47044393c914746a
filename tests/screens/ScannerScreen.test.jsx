import { act, screen, waitFor } from "@testing-library/react-native";
import { FAKE_BARCODES, lookupBarcode } from "../../dev/fakeLookup";
import {
  emitEvent,
  findControl,
  findField,
  launchApp,
  launchOnForm,
  launchWithItems,
} from "../support/renderApp";

const HEADPHONES_CODE = { type: "ean13", data: FAKE_BARCODES.headphones };

/** A lookup that answers only when `finishLookup` is called. */
function createDeferredLookup() {
  let resolveLookup;
  const promise = new Promise((resolve) => (resolveLookup = resolve));
  return {
    lookupBarcode: () => promise,
    finishLookup: () =>
      act(async () => resolveLookup({ title: "Looked-up name", brand: "Looked-up brand" })),
  };
}

describe("scanning a barcode", () => {
  test("ten reports of one code give one vibration, one lookup and one form", async () => {
    const overrides = {
      lookupBarcode: jest.fn(lookupBarcode),
      haptics: { notifySuccess: jest.fn() },
    };
    const app = await launchApp(overrides);

    await app.tapControls("Scan barcode");
    await app.scanCodes(...Array.from({ length: 10 }, () => ({ ...HEADPHONES_CODE })));

    await screen.findByDisplayValue("Wireless headphones");
    expect(overrides.lookupBarcode).toHaveBeenCalledTimes(1);
    expect(overrides.haptics.notifySuccess).toHaveBeenCalledTimes(1);
    expect(screen.getAllByText("New item", { includeHiddenElements: true })).toHaveLength(1);
  });

  test("Skip opens the form with only the barcode", async () => {
    const lookup = createDeferredLookup();
    const app = await launchApp(lookup);
    await app.tapControls("Scan barcode");
    await app.scanCodes(HEADPHONES_CODE);

    await app.tapControls("Skip");
    await lookup.finishLookup();

    expect(await findField("Barcode")).toHaveDisplayValue(HEADPHONES_CODE.data);
    expect(await findField("Name")).toHaveDisplayValue("");
  });

  test("closing the scanner drops a late result", async () => {
    const lookup = createDeferredLookup();
    const app = await launchApp(lookup);
    await app.tapControls("Scan barcode");
    await app.scanCodes(HEADPHONES_CODE);

    await app.tapControls("Close");
    await lookup.finishLookup();

    expect(screen.getByText("No items yet")).toBeOnTheScreen();
  });

  test("the form's scan icon returns to the same draft", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Name: "My headphones" });

    await app.tapControls("Scan barcode");
    await app.scanCodes(HEADPHONES_CODE);

    await screen.findByDisplayValue("Sony");
    expect(await findField("Name")).toHaveDisplayValue("My headphones");
  });

  test("the torch button turns the torch on", async () => {
    const app = await launchApp();

    await app.tapControls("Scan barcode", "Torch");

    expect(screen.getByTestId("camera")).toHaveProp("isTorchOn", true);
  });
});

describe("camera permission", () => {
  async function openScanner(permission) {
    const app = await launchApp();
    app.camera.setPermission(permission);
    await app.tapControls("Scan barcode");
    return app;
  }

  test("is requested after an explanation", async () => {
    const app = await openScanner("undetermined");

    await app.tapControls("Continue");

    expect(await screen.findByTestId("camera")).toBeOnTheScreen();
  });

  test("is read again on return from Settings", async () => {
    const app = await openScanner("denied");
    await findControl("Open Settings");

    app.camera.setPermission("granted");
    await app.returnToForeground();

    expect(await screen.findByTestId("camera")).toBeOnTheScreen();
  });

  test("a camera that cannot start leads to manual entry", async () => {
    const app = await openScanner("granted");

    await emitEvent(await screen.findByTestId("camera"), "unavailable");
    await screen.findByText("No camera available");
    await app.tapControls("Enter manually");

    expect(await screen.findByText("New item")).toBeOnTheScreen();
  });
});

describe("Look up", () => {
  test("keeps a name that is typed while it runs", async () => {
    const lookup = createDeferredLookup();
    const app = await launchOnForm(lookup);
    await app.fillFields({ Barcode: HEADPHONES_CODE.data });
    await app.tapControls("Look up");

    await app.fillFields({ Name: "Typed name" });
    await lookup.finishLookup();

    await screen.findByDisplayValue("Looked-up brand");
    expect(await findField("Name")).toHaveDisplayValue("Typed name");
  });

  test("drops its result when the barcode has changed", async () => {
    const lookup = createDeferredLookup();
    const app = await launchOnForm(lookup);
    await app.fillFields({ Barcode: HEADPHONES_CODE.data });
    await app.tapControls("Look up");

    await app.fillFields({ Barcode: "4548" });
    await lookup.finishLookup();

    expect(await findField("Name")).toHaveDisplayValue("");
  });

  test("says when there is no product", async () => {
    const app = await launchOnForm();

    await app.fillFields({ Barcode: FAKE_BARCODES.unknown });
    await app.tapControls("Look up");

    expect(
      await screen.findByText("No product info found — enter details manually"),
    ).toBeOnTheScreen();
  });

  test("credits its source and downloads the image only on a tap", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Barcode: HEADPHONES_CODE.data });
    await app.tapControls("Look up");
    await findControl(/Open Food Facts/);
    expect(app.fileSystem.files.size).toBe(0);

    await app.tapControls("Add as photo");

    expect(await findControl("Attachment 1, Photo")).toBeOnTheScreen();
  });
});

test("scanning a label lists its codes, with the serial taken out of GS1 data", async () => {
  const app = await launchOnForm();
  await app.tapControls("Scan serial number");

  await app.scanCodes(
    { type: "code39", data: "PN-1" },
    { type: "datamatrix", data: "010454873613258021AB12\x1d10LOT" },
  );
  await findControl("Use PN-1");
  await app.tapControls("Use AB12");

  await waitFor(async () => expect(await findField("Serial number")).toHaveDisplayValue("AB12"));
});

describe("Scan to find", () => {
  async function scanToFind(code) {
    const app = await launchWithItems(
      { name: "Boiler", serial: "SN-4471" },
      { name: "Left speaker", barcode: "036000291452" },
      { name: "Right speaker", barcode: "036000291452" },
    );
    await app.tapControls("Scan to find");
    await app.scanCodes(code);
    return app;
  }

  test("opens the one item with that serial", async () => {
    await scanToFind({ type: "code128", data: "sn4471" });

    expect(await screen.findByRole("heading", { name: "Boiler" })).toBeOnTheScreen();
  });

  test("lists several matches", async () => {
    const app = await scanToFind({ type: "ean13", data: "0036000291452" });

    await screen.findByText("2 items have this code");
    await app.tapControls("Right speaker");

    expect(await screen.findByRole("heading", { name: "Right speaker" })).toBeOnTheScreen();
  });

  test("offers to add an unknown code", async () => {
    const app = await scanToFind({ type: "qr", data: "XY-99" });

    await app.tapControls("Add as new item");

    expect(await findField("Serial number")).toHaveDisplayValue("XY-99");
  });
});
