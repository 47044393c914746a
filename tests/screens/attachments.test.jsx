import { screen, waitFor } from "@testing-library/react-native";
import {
  emitEvent,
  findControl,
  findField,
  launchOnDetail,
  launchOnForm,
} from "../support/renderApp";

async function saveAndGetAttachments(app) {
  await app.tapControls("Save");
  await findControl("Edit");
  return (await app.listStoredItems())[0].attachments;
}

async function addAttachments(app, source, kindLabel) {
  await app.tapControls(source);
  await screen.findByText(/^What do(es)? th(is|ese) show\?$/);
  await app.tapControls(kindLabel);
}

describe("in the form", () => {
  test("several library images are stored with the chosen kind and relative paths", async () => {
    const app = await launchOnForm();
    app.imagePicker.setLibraryImageCount(2);
    await app.fillFields({ Name: "Lamp" });

    await addAttachments(app, "Library", "Receipt");

    const expectedAttachment = {
      kind: "receipt",
      filePath: expect.stringMatching(/^attachments\/[\w-]+\.jpg$/),
    };
    expect(await saveAndGetAttachments(app)).toMatchObject([
      expectedAttachment,
      expectedAttachment,
    ]);
  });

  test("adding images and cancelling leaves no file", async () => {
    const app = await launchOnForm();
    await addAttachments(app, "Camera", "Photo");

    await app.tapControls("Cancel", "Discard");

    await screen.findByText("No items yet");
    expect([...app.fileSystem.files.keys()]).toEqual([]);
  });

  test("removing an image and cancelling keeps it", async () => {
    const app = await launchOnDetail({ attachmentKinds: ["photo"] });

    await app.tapControls("Edit", "Attachment 1, Photo", "Remove", "Cancel", "Discard");

    await findControl("Edit");
    expect(await app.listStoredItems()).toEqual([app.item]);
    expect(await app.listAttachmentFiles()).toHaveLength(1);
  });

  test("Set as cover moves a photo to the front", async () => {
    const app = await launchOnDetail({ attachmentKinds: ["photo", "receipt", "photo"] });
    const [first, second, third] = app.item.attachments.map(({ id }) => id);

    await app.tapControls("Edit", "Attachment 3, Photo", "Set as cover");

    expect((await saveAndGetAttachments(app)).map(({ id }) => id)).toEqual([third, first, second]);
  });

  test("the library fills an item up to 30 attachments, and no further", async () => {
    const app = await launchOnDetail({ attachmentKinds: Array(29).fill("receipt") });
    app.imagePicker.setLibraryImageCount(5);
    await app.tapControls("Edit");

    await addAttachments(app, "Library", "Label");
    await app.tapControls("Camera");

    expect(await screen.findByText("Attachment limit reached")).toBeOnTheScreen();
    expect(await app.listAttachmentFiles()).toHaveLength(30);
  });

  test.each(["Camera", "Library"])(
    "%s links to Settings when its permission is denied",
    async (source) => {
      const openSettings = jest.fn();
      const app = await launchOnForm({ linking: { openSettings } });
      app.imagePicker.setNextStatus("denied");

      await app.tapControls(source, "Open Settings");

      expect(openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test("the draft and its photo come back when the app is ended behind the camera", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Name: "Lamp" });
    await addAttachments(app, "Library", "Receipt");
    app.imagePicker.takePhoto = () => new Promise(() => {});
    await app.tapControls("Camera");
    app.imagePicker.addPendingPhoto();

    await app.launchApp();

    await findControl("Attachment 2, Photo");
    expect(await findField("Name")).toHaveDisplayValue("Lamp");
    expect(await saveAndGetAttachments(app)).toMatchObject([
      { kind: "receipt" },
      { kind: "photo" },
    ]);
    expect(await app.listAttachmentFiles()).toHaveLength(2);
  });

  test("an image survives a failed save, and is stored by the retry", async () => {
    const app = await launchOnForm();
    await app.fillFields({ Name: "Lamp" });
    await addAttachments(app, "Camera", "Photo");
    jest
      .spyOn(app.connection, "runStatementBatch")
      .mockRejectedValueOnce(new Error("database or disk is full"));

    await app.tapControls("Save", "OK");

    expect(await saveAndGetAttachments(app)).toHaveLength(1);
    expect(await app.listAttachmentFiles()).toHaveLength(1);
  });
});

describe("in the viewer", () => {
  test("shows the kind and position of each image", async () => {
    const app = await launchOnDetail({ attachmentKinds: ["photo", "receipt"] });

    await app.tapControls("Attachment 1, Photo", "Next image");

    expect(await screen.findByText("Receipt · 2 of 2")).toBeOnTheScreen();
  });

  test("Share hands a JPEG to the share sheet", async () => {
    const app = await launchOnDetail({ attachmentKinds: ["receipt"] });

    await app.tapControls("Attachment 1, Receipt", "Share");

    await waitFor(() =>
      expect(app.sharing.sharedFiles).toMatchObject([
        { name: "receipt.jpg", mimeType: "image/jpeg" },
      ]),
    );
  });

  test("Delete image removes the file and shows the remaining image", async () => {
    const app = await launchOnDetail({ attachmentKinds: ["photo", "receipt"] });

    await app.tapControls("Attachment 2, Receipt", "Delete image", "Delete");

    expect(await screen.findByText("Photo · 1 of 1")).toBeOnTheScreen();
    expect(await app.listAttachmentFiles()).toHaveLength(1);
  });
});

test("an image that fails to load shows a placeholder", async () => {
  await launchOnDetail({ attachmentKinds: ["photo"] });

  await emitEvent(screen.getAllByTestId("attachment-image")[0], "error", {
    nativeEvent: { error: "No file" },
  });

  expect(screen.getByText("This image is missing")).toBeOnTheScreen();
});

test("a PDF is attached under its name and opens in the system's viewer", async () => {
  const app = await launchOnForm();
  app.documentPicker.setNextFile("Invoice 7.pdf", "%PDF-1.7 content");
  await app.fillFields({ Name: "Lamp" });
  await addAttachments(app, "File", "Receipt");
  await saveAndGetAttachments(app);

  await app.tapControls("Attachment 1, Receipt, Invoice 7.pdf", "Open");

  await waitFor(() =>
    expect(app.sharing.openedFiles).toMatchObject([
      { name: "Invoice 7.pdf", mimeType: "application/pdf" },
    ]),
  );
});
