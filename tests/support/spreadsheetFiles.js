import { guessChoices } from "@/services/csv/columns";
import { writeCacheFile } from "../../dev/fakes/fakeMedia";

/**
 * Imports `content` with the guessed choices. Returns the plan, the counts and every stored item.
 */
export async function importSpreadsheet(services, content, choiceOverrides = {}, job = undefined) {
  const { fileSystem, importService } = services;
  const uri = writeCacheFile(fileSystem, "items.csv", content);
  const sheet = await importService.readSheet(uri, job).finally(() => fileSystem.files.delete(uri));
  const plan = await importService.previewImport(
    sheet,
    { ...guessChoices(sheet), ...choiceOverrides },
    job,
  );
  return { ...plan, counts: await importService.applyImport(plan, job) };
}

export async function exportSpreadsheet({ exportService, fileSystem }) {
  return Buffer.from(fileSystem.readFile(await exportService.createSpreadsheet())).toString();
}
