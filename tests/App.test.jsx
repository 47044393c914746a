import { screen } from "@testing-library/react-native";
import { createTestApp } from "./support/renderApp";

test("a database that cannot be opened shows a retry, and no file is deleted", async () => {
  const app = await createTestApp();
  await app.addItem({ name: "Kettle", attachmentKinds: ["photo"] });
  const { openConnection } = app.platform;
  app.platform.openConnection = jest
    .fn(openConnection)
    .mockRejectedValueOnce(new Error("file is not a database"));

  await app.launchApp();
  await screen.findByText("Can't open your records");
  expect(await app.listAttachmentFiles()).toHaveLength(1);
  await app.tapControls("Try again");

  expect(await screen.findByText("Kettle")).toBeOnTheScreen();
});

test("a screen that throws is replaced by a retry", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await createTestApp();
  await app.addItem({ name: "Kettle", attachmentKinds: ["photo"] });
  const getImageSource = jest.spyOn(app.fileSystem, "getImageSource").mockImplementation(() => {
    throw new Error("Injected render failure");
  });

  await app.launchApp();
  await screen.findByText(/This screen stopped working/);
  getImageSource.mockRestore();
  await app.tapControls("Try again");

  expect(await screen.findByText("Kettle")).toBeOnTheScreen();
  logError.mockRestore();
});
