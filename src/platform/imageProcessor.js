import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getDownscaleSize } from "@/utils/imageSize";

export const imageProcessor = {
  /** Writes an upright JPEG to the cache directory, and returns `{ uri, width, height }`. */
  async createJpeg(sourceUri, { maxDimension, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects = [context];
    try {
      // The decoded image has the EXIF orientation applied; the picker's dimensions may not.
      let image = await context.renderAsync();
      nativeObjects.push(image);
      const size = getDownscaleSize(image, maxDimension);
      if (size) {
        image = await context.resize(size).renderAsync();
        nativeObjects.push(image);
      }
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
