import { Asset } from "expo-asset";
import { createPlatform } from "@/platform/createPlatform";
import { startServices } from "@/services/startServices";
import { lookupBarcode } from "../fakeLookup";
import { SAMPLE_PICTURES } from "../sampleData/samplePictures";
import { seedSampleCollection } from "../sampleData/seedSampleCollection";

/** The real adapters with the fake lookup, and the sample collection on first launch. */
export async function prepareDevPlatform() {
  const platform = { ...createPlatform(), lookupBarcode };
  const services = await startServices(platform);

  async function createImage({ kind, picture }) {
    const asset = await Asset.fromModule(
      SAMPLE_PICTURES[kind === "photo" ? picture : kind],
    ).downloadAsync();
    const uri = services.storageService.createTemporaryUri("sample.webp");
    await platform.fileSystem.copyFile(asset.localUri, uri);
    return uri;
  }

  if (services.database.isNew)
    await seedSampleCollection({ ...platform, ...services }, createImage);
  await services.database.close();
  return platform;
}
