import * as fc from "fast-check";
import { ITEM_SORT_LABELS } from "@/constants/item";
import { getWarrantyState } from "@/utils/warranty";
import { buildListQuery } from "../../dev/node/buildListQuery";
import { seedGeneratedItems } from "../../dev/sampleData/seedGeneratedItems";
import { createTestServices, TODAY } from "../support/createTestServices";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function addItems(...fieldSets) {
  for (const fields of fieldSets) await services.addItem(fields);
}

async function listAllItems(query) {
  const items = [];
  let cursor = null;
  do {
    const page = await services.itemListService.getItemPage(buildListQuery(TODAY, query), cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function listNames(query) {
  return (await listAllItems(query)).map((item) => item.name);
}

async function getSummary(query) {
  return (await services.itemListService.getItemPage(buildListQuery(TODAY, query))).summary;
}

describe("search", () => {
  test.each([
    ["étagère", { name: "Étagère" }],
    ["etagere", { name: "Étagère" }],
    ["гвозди", { name: "Гвозди" }],
    ["炊飯", { name: "炊飯器" }],
    ["strasse", { name: "Straße" }],
    ["ΟΔΟΣ", { name: "οδοστρωτήρας" }],
    ["makita drill", { name: "Drill", brand: "Makita" }],
    ["sn4471", { name: "Drill", serial: "SN-4471" }],
    ["sn 4471", { name: "Drill", serial: "SN-4471" }],
    ["wh1000", { name: "Headphones", model: "WH-1000XM5" }],
    ["0036000291452", { name: "Tissues", barcode: "036000291452" }],
    ["049000006346", { name: "Can", barcode: "04963406" }],
    ["downtown", { name: "Lens", purchasePlace: "Downtown Camera" }],
    ["attic", { name: "Tent", storageLocation: "Attic" }],
    ["100%", { name: "Blanket", notes: "100% wool" }],
    ["'", { name: "Child's bike" }],
    ['"', { name: '55" TV' }],
  ])("%s finds only %j", async (searchText, fields) => {
    await addItems(fields, { name: "Box 100" });

    expect(await listNames({ searchText })).toEqual([fields.name]);
  });

  test.each(["B_1", "ab1"])("%s does not find the name AB-1", async (searchText) => {
    await addItems({ name: "AB-1" });

    expect(await listNames({ searchText })).toEqual([]);
  });

  test("finds every substring of a note, in upper case too", async () => {
    const word = fc.string({ unit: "grapheme-composite", minLength: 1, maxLength: 12 });
    const { id } = await services.addItem();
    await fc.assert(
      fc.asyncProperty(word, word, word, async (prefix, substring, suffix) => {
        await services.itemService.updateItemsByIds([id], { notes: prefix + substring + suffix });
        expect(await listNames({ searchText: substring.toUpperCase() })).toHaveLength(1);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test("matches the current category name after a rename", async () => {
    const category = await services.categoryService.saveCategory({ name: "Kitchen" });
    await addItems({ name: "Kettle", categoryId: category.id });

    await services.categoryService.saveCategory({ id: category.id, name: "Pantry" });

    expect(await listNames({ searchText: "pantry kettle" })).toEqual(["Kettle"]);
    expect(await listNames({ searchText: "kitchen" })).toEqual([]);
  });

  test("finds an item by its location after a bulk change", async () => {
    const { id } = await services.addItem({ storageLocation: "Attic" });

    await services.itemService.updateItemsByIds([id], { storageLocation: "Cellar" });

    expect(await listNames({ searchText: "cellar" })).toHaveLength(1);
    expect(await listNames({ searchText: "attic" })).toEqual([]);
  });
});

describe("sort", () => {
  test("by name ignores case and accents, and orders numbers by value", async () => {
    await addItems({ name: "Box 10" }, { name: "box 2" }, { name: "Zange" }, { name: "Äxte" });

    expect(await listNames({ sort: "name" })).toEqual(["Äxte", "box 2", "Box 10", "Zange"]);
  });

  test("by warranty expiry lists the soonest first and items without a date last", async () => {
    await addItems(
      { name: "None" },
      { name: "Lifetime", hasLifetimeWarranty: true },
      { name: "Late", warrantyExpiry: "2030-01-01" },
      { name: "Soon", warrantyExpiry: "2027-02-01" },
    );

    expect(await listNames({ sort: "warrantyExpiry" })).toEqual([
      "Soon",
      "Late",
      "Lifetime",
      "None",
    ]);
  });

  test("by purchase date lists the newest first and items without a date last", async () => {
    await addItems(
      { name: "None" },
      { name: "Old", purchaseDate: "2020-01-01" },
      { name: "New", purchaseDate: "2026-01-01" },
    );

    expect(await listNames({ sort: "purchaseDate" })).toEqual(["New", "Old", "None"]);
  });

  test("by date added lists the newest first", async () => {
    await addItems({ name: "First" }, { name: "Second" });

    expect(await listNames({ sort: "dateAdded" })).toEqual(["Second", "First"]);
  });

  test.each(Object.keys(ITEM_SORT_LABELS))(
    "by %s pages through the same ids with and without a filter",
    async (sort) => {
      const items = await seedGeneratedItems(services, 230);
      const listIds = async (query) => (await listAllItems(query)).map((item) => item.id);

      const keysetIds = await listIds({ sort });

      expect(keysetIds).toHaveLength(
        items.filter((item) => item.ownershipStatus === "owned").length,
      );
      expect(await listIds({ sort, filters: { ownershipStatuses: ["owned"] } })).toEqual(keysetIds);
    },
  );
});

describe("filters", () => {
  test.each(["active", "expiring", "expired", "none"])(
    "%s agrees with the badge",
    async (state) => {
      const expiries = ["2027-01-09", "2027-01-10", "2027-02-09", "2027-02-10", null];
      await addItems(...expiries.map((warrantyExpiry) => ({ warrantyExpiry })));
      await addItems({ hasLifetimeWarranty: true });
      const expectedIds = (await listAllItems())
        .filter((item) => getWarrantyState(item, TODAY) === state)
        .map((item) => item.id);

      const items = await listAllItems({ filters: { warrantyStates: [state] } });

      expect(items.map((item) => item.id)).toEqual(expectedIds);
    },
  );

  test("combine with AND", async () => {
    await addItems(
      { name: "Both", storageLocation: "garage ", purchaseDate: "2026-05-01" },
      { name: "Too early", storageLocation: "Garage", purchaseDate: "2026-04-30" },
      { name: "Elsewhere", storageLocation: "Attic", purchaseDate: "2026-05-01" },
    );
    const filters = { location: "Garage", purchasedFrom: "2026-05-01", purchasedTo: "2026-05-01" };

    expect(await listNames({ filters })).toEqual(["Both"]);
  });

  test("treat a null category id as Uncategorized", async () => {
    const category = await services.categoryService.saveCategory({ name: "Tools" });
    await addItems({ name: "Saw", categoryId: category.id }, { name: "Vase" });

    expect(await listNames({ filters: { categoryIds: [null] } })).toEqual(["Vase"]);
  });
});

describe("an item that is not owned", () => {
  beforeEach(() => addItems({ name: "Bike", ownershipStatus: "lost", priceMinor: 500 }));

  test("is absent from the default list and its summary", async () => {
    expect(await listNames()).toEqual([]);
    expect(await services.itemListService.getOwnedSummary(TODAY)).toEqual({
      itemCount: 0,
      totals: [],
      expiringCount: 0,
    });
  });

  test("is found by search, and adds nothing to the totals", async () => {
    expect(await getSummary({ searchText: "bike" })).toMatchObject({ itemCount: 1, totals: [] });
  });

  test("is totalled when the filter asks for its status", async () => {
    const summary = await getSummary({ filters: { ownershipStatuses: ["lost"] } });

    expect(summary.totals).toEqual([{ currency: "USD", totalMinor: 500 }]);
  });
});

test("totals multiply by quantity and stay separate per currency", async () => {
  await addItems(
    { priceMinor: 450, quantity: 10, warrantyExpiry: "2027-01-20" },
    { priceMinor: 1999 },
    { priceMinor: 1870000, currency: "JPY" },
    { currency: "GBP" },
  );
  const expectedSummary = {
    itemCount: 4,
    expiringCount: 1,
    totals: [
      { currency: "JPY", totalMinor: 1870000 },
      { currency: "USD", totalMinor: 6499 },
    ],
  };

  expect(await services.itemListService.getOwnedSummary(TODAY)).toEqual(expectedSummary);
  expect(await getSummary({ searchText: "drill" })).toEqual(expectedSummary);
});

test("the cover is the first photo, even behind a receipt", async () => {
  const item = await services.addItem({ attachmentKinds: ["receipt", "photo"] });

  const [row] = await listAllItems();

  expect(row.coverFilePath).toBe(item.attachments[1].filePath);
});
