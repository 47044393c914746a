import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { startActivityAsync } from "expo-intent-launcher";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { documentPicker, printing, sharing } from "@/platform/documents";
import { imagePicker } from "@/platform/imagePicker";
import { imageProcessor } from "@/platform/imageProcessor";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-print");
jest.mock("expo-sharing");
jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ contentUri: "content://a.pdf" })) }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

beforeEach(() => jest.clearAllMocks());

describe("imageProcessor", () => {
  /** `uprightSize` is the size after the native decoder has applied the EXIF orientation. */
  async function convertImage(uprightSize) {
    let size = uprightSize;
    const release = jest.fn();
    const saveAsync = jest.fn(async () => ({ uri: "file:///out.jpg", ...size }));
    const context = {
      release,
      renderAsync: async () => ({ ...size, saveAsync, release }),
      resize(nextSize) {
        size = nextSize;
        return context;
      },
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    const result = await imageProcessor.createJpeg("file:///in.heic", {
      maxDimension: 2048,
      quality: 0.8,
    });
    return { result, saveAsync, release };
  }

  test.each([
    [
      { width: 3024, height: 4032 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 4032, height: 3024 },
      { width: 2048, height: 1536 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])("stores an upright %j at %j", async (uprightSize, expectedSize) => {
    expect((await convertImage(uprightSize)).result).toMatchObject(expectedSize);
  });

  test("saves a JPEG at the given quality, and releases the context and both bitmaps", async () => {
    const { saveAsync, release } = await convertImage({ width: 4032, height: 3024 });

    expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
    expect(release).toHaveBeenCalledTimes(3);
  });
});

describe("imagePicker", () => {
  test("picks several images without requesting library access", async () => {
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: "undetermined" });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: "a" }, { uri: "b" }],
    });

    expect(await imagePicker.pickFromLibrary(5)).toEqual({ status: "picked", uris: ["a", "b"] });
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        selectionLimit: 5,
      }),
    );
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test("does not launch the camera without permission", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await imagePicker.takePhoto()).toEqual({ status: "denied", uris: [] });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    ["ERR_USER_REJECTED_PERMISSIONS", "denied"],
    ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "unavailable"],
  ])("maps %s to %s", async (code, status) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockRejectedValue({ code });

    expect(await imagePicker.takePhoto()).toEqual({ status, uris: [] });
  });

  test.each([
    [null, []],
    [{ code: "ERR", message: "" }, []],
    [{ canceled: false, assets: [{ uri: "a" }] }, ["a"]],
  ])("the pending result %j yields %j", async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.takePendingUris()).toEqual(expectedUris);
  });
});

test("documentPicker asks for a copy in the cache, and returns null when cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile("*/*")).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

test("openFile uses a view intent on Android and the share sheet on iOS", async () => {
  await sharing.openFile("file:///a.pdf", "application/pdf");

  expect([...startActivityAsync.mock.calls, ...shareAsync.mock.calls]).toEqual([
    Platform.select({
      android: [
        "android.intent.action.VIEW",
        { data: "content://a.pdf", type: "application/pdf", flags: 1 },
      ],
      ios: ["file:///a.pdf", { mimeType: "application/pdf" }],
    }),
  ]);
});

test("printToPdf passes the page size and margins", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///a.pdf" });

  expect(
    await printing.printToPdf({ html: "<p>", page: { width: 595, height: 842, margin: 42 } }),
  ).toBe("file:///a.pdf");
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
  });
});
