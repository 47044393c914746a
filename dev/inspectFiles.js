// Merges backups and spreadsheets into a temporary collection through the app's own services, and
// prints the resulting items.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { ITEM_SORT_LABELS, OWNERSHIP_STATUS_LABELS } from "@/constants/item";
import { InvalidSpreadsheetError, RefusedFileError } from "@/errors/fileErrors";
import { getErrorMessage } from "@/errors/getErrorMessage";
import { guessChoices } from "@/services/csv/columns";
import { formatProblem } from "@/services/csv/planImport";
import { toCalendarDate } from "@/utils/calendarDate";
import { buildListQuery } from "./node/buildListQuery";
import { startNodeServices } from "./node/startNodeServices";

const USAGE = `Usage: npm run --silent inspect-files -- FILE... [--search TEXT] [--sort ${Object.keys(ITEM_SORT_LABELS).join("|")}] [--backup-output PATH]`;
const SPREADSHEET_EXTENSION = /\.(csv|tsv|txt|xlsx?)$/i;

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      search: { type: "string", default: "" },
      sort: { type: "string", default: "name" },
      "backup-output": { type: "string" },
    },
  });
  if (positionals.length === 0 || !ITEM_SORT_LABELS[values.sort]) throw new Error(USAGE);
  return { ...values, filePaths: positionals };
}

/** npm runs scripts in the project's root, and names the caller's directory in INIT_CWD. */
function resolvePath(filePath) {
  return path.resolve(process.env.INIT_CWD ?? ".", filePath);
}

async function importSpreadsheet({ importService }, uri) {
  const sheet = await importService.readSheet(uri);
  const choices = guessChoices(sheet);
  const plan = await importService.previewImport(sheet, choices);
  if (plan.entries.length === 0 && !choices.columnFields.includes("name")) {
    throw new InvalidSpreadsheetError("noNameColumn");
  }
  for (const { header, example } of plan.questions) {
    console.error(`${header}: "${example}" can be read in two ways, and is read as in en-US.`);
  }
  for (const problem of plan.problems) console.error(formatProblem(problem));
  await importService.applyImport(plan);
}

async function mergeBackup({ restoreService }, uri) {
  await restoreService.applyBackup(await restoreService.stageBackup(uri), "merge");
}

async function describeItem({ itemService, fileSystem }, itemId) {
  const { category, attachments, ...fields } = await itemService.getItemById(itemId);
  const hashFile = (filePath) =>
    createHash("sha256")
      .update(fs.readFileSync(fileSystem.getDocumentUri(filePath)))
      .digest("hex");
  return {
    ...fields,
    categoryName: category?.name ?? null,
    attachments: attachments.map(({ kind, filePath }) => ({ kind, sha256: hashFile(filePath) })),
  };
}

async function inspectFiles(services, { filePaths, search, sort, "backup-output": backupPath }) {
  for (const filePath of filePaths) {
    const mergeFile = SPREADSHEET_EXTENSION.test(filePath) ? importSpreadsheet : mergeBackup;
    await mergeFile(services, resolvePath(filePath));
  }
  if (backupPath)
    fs.copyFileSync((await services.backupService.createBackup()).uri, resolvePath(backupPath));

  const filters = { ownershipStatuses: Object.keys(OWNERSHIP_STATUS_LABELS) };
  const query = buildListQuery(toCalendarDate(new Date()), { searchText: search, sort, filters });
  const itemIds = await services.itemListService.listMatchingItemIds(query);
  const items = [];
  for (const itemId of itemIds) items.push(await describeItem(services, itemId));
  console.log(JSON.stringify({ items }, null, 2));
}

async function runCommand() {
  const options = parseArguments();
  const services = await startNodeServices();
  await inspectFiles(services, options).finally(services.disposeServices);
}

runCommand().catch((error) => {
  const { title, detail } = getErrorMessage(error);
  console.error(error instanceof RefusedFileError ? `${title}\n${detail}` : error.message);
  process.exitCode = 1;
});
