import { toByteArray } from "base64-js";
import { Asset } from "expo-asset";
import { formatMoney } from "@/utils/money";
import { writeCacheFile } from "../fakes/fakeMedia";
import { SAMPLE_PICTURES } from "../sampleData/samplePictures";

export async function drawJpeg({ width, height, quality = 0.9 }, drawContent) {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  await drawContent(canvas.getContext("2d", { willReadFrequently: true }));
  return toByteArray(canvas.toDataURL("image/jpeg", quality).split(",")[1]);
}

function fillGradient(context, topColor, bottomColor) {
  const { width, height } = context.canvas;
  const gradient = context.createLinearGradient(0, 0, 0, height);
  gradient.addColorStop(0, topColor);
  gradient.addColorStop(1, bottomColor);
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

export function drawProductPhoto(picture) {
  return drawJpeg({ width: 560, height: 420 }, async (context) => {
    const response = await fetch(Asset.fromModule(SAMPLE_PICTURES[picture]).uri);
    fillGradient(context, "#F6F3EE", "#D9DFE2");
    context.drawImage(await createImageBitmap(await response.blob()), 130, 55, 300, 300);
  });
}

/** Draws `lines` on a sheet that lies on a table. */
function drawDocument({ width, height, sheetColor }, lines) {
  return drawJpeg({ width, height }, (context) => {
    fillGradient(context, "#8C7558", "#6B5740");
    context.fillStyle = sheetColor;
    context.fillRect(50, 50, width - 100, height - 100);
    context.fillStyle = "#1D2226";
    context.textAlign = "center";
    lines.forEach((line, index) => {
      context.font = index === 0 ? "bold 44px monospace" : "32px monospace";
      context.fillText(line, width / 2, 170 + index * 70, width - 160);
    });
  });
}

const DRAWINGS = {
  photo: ({ picture }) => drawProductPhoto(picture),
  receipt: ({ item }) =>
    drawDocument({ width: 640, height: 900, sheetColor: "#FCFBF7" }, [
      item.purchasePlace.toUpperCase(),
      item.purchaseDate,
      "- ".repeat(13),
      item.name,
      `${item.brand} ${item.model}`,
      "- ".repeat(13),
      `TOTAL ${formatMoney(item.priceMinor, item.currency, "en-US")}`,
      "",
      "Thank you",
    ]),
  label: ({ item }) =>
    drawDocument({ width: 800, height: 600, sheetColor: "#D5DADD" }, [
      item.brand.toUpperCase(),
      `MODEL ${item.model}`,
      `S/N ${item.serial}`,
      "▌▍█▏▌▌▍█▏▍▌█▍▏▌",
    ]),
};

export async function createSampleImage(fileSystem, request) {
  return writeCacheFile(fileSystem, "sample.jpg", await DRAWINGS[request.kind](request));
}
