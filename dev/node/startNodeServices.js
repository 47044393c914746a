import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { startServices } from "@/services/startServices";
import { createFakePlatform } from "../fakes/createFakePlatform";
import { createNodeFileSystem } from "./createNodeFileSystem";
import { openNodeConnection } from "./openNodeConnection";

/** Starts the services on a file database in a temporary directory, which `disposeServices` removes. */
export async function startNodeServices(platformOverrides = {}) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "nameplate-"));
  const platform = createFakePlatform({
    openConnection: () => openNodeConnection(path.join(rootDirectory, "nameplate.db")),
    fileSystem: createNodeFileSystem(rootDirectory),
    ...platformOverrides,
  });
  const services = await startServices(platform);

  async function disposeServices() {
    await services.database.close();
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  }

  return { ...platform, ...services, rootDirectory, disposeServices };
}
