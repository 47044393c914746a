import * as fc from "fast-check";
import Papa from "papaparse";
import { itemEntrySchema } from "@/validation/itemSchema";
import { createRecordsArbitrary, itemArbitrary } from "../../support/arbitraries";
import { restoreBackup } from "../../support/backupFiles";
import { snapshotCollection } from "../../support/collectionSnapshot";
import { createTestServices } from "../../support/createTestServices";
import { exportSpreadsheet, importSpreadsheet } from "../../support/spreadsheetFiles";

/** Items as the form can save them. */
const enteredItemArbitrary = itemArbitrary
  .filter((item) => itemEntrySchema.safeParse(item).success)
  .map((item) => ({
    ...item,
    ...itemEntrySchema.parse(item),
    warrantyExpiry: item.hasLifetimeWarranty ? null : item.warrantyExpiry,
  }));

async function exportFirstRow(fields) {
  const services = await createTestServices();
  await services.addItem(fields);
  return Papa.parse(await exportSpreadsheet(services), { header: true, delimiter: "," }).data[0];
}

test.each([".", ","])(
  "with decimalSeparator %j, importing an export gives the same fields",
  async (decimalSeparator) => {
    const source = await createTestServices({ locale: { languageTag: "en", decimalSeparator } });
    const target = await createTestServices();
    await fc.assert(
      fc.asyncProperty(createRecordsArbitrary(enteredItemArbitrary), async (items) => {
        await restoreBackup(source, { items }, "replace");
        await restoreBackup(target, {}, "replace");

        await importSpreadsheet(target, await exportSpreadsheet(source));

        expect(await snapshotCollection(target)).toEqual(await snapshotCollection(source));
      }),
      { seed: 1, numRuns: 100 },
    );
  },
);

test("importing an export into the same collection adds nothing", async () => {
  const services = await createTestServices();
  await services.addItem();

  const { counts } = await importSpreadsheet(services, await exportSpreadsheet(services));

  expect(counts.addedItemCount).toBe(0);
});

test("starts with a byte-order mark", async () => {
  expect(await exportSpreadsheet(await createTestServices())).toMatch(/^\ufeffName,Brand,/);
});

test("names the category", async () => {
  const services = await createTestServices();
  await services.addItem({
    categoryId: (await services.categoryService.saveCategory({ name: "Küche" })).id,
  });

  const { entries } = await importSpreadsheet(
    await createTestServices(),
    await exportSpreadsheet(services),
  );

  expect(entries).toMatchObject([{ categoryName: "Küche" }]);
});

test.each(["=SUM(A1)", "+1", "-1", "@x"])("the name %s stays text", async (name) => {
  expect((await exportFirstRow({ name })).Name).toBe(`'${name}`);
});

test.each(["0012345", "8939010102358478435", "1E5"])(
  "the serial %s is not left to be read as a number",
  async (serial) => {
    expect((await exportFirstRow({ serial }))["Serial number"]).toBe(`\t${serial}`);
  },
);
