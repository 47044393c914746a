import { MAX_SPREADSHEET_BYTES } from "@/constants/spreadsheet";
import { getErrorMessage } from "@/errors/getErrorMessage";
import { formatProblem } from "@/services/csv/planImport";
import { createTestServices } from "../../support/createTestServices";
import { importSpreadsheet } from "../../support/spreadsheetFiles";

const GERMAN_LOCALE = {
  languageTag: "de-DE",
  regionCode: "DE",
  currencyCode: "EUR",
  decimalSeparator: ",",
};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function importEntries(content, choices) {
  return (await importSpreadsheet(services, content, choices)).entries;
}

async function importColumn(header, cells, choices) {
  const rows = cells.map((cell) => `Item,"${cell.replaceAll('"', '""')}"`);
  return importSpreadsheet(services, [`Name,${header}`, ...rows].join("\n"), choices);
}

describe("the same data", () => {
  const CLEAN =
    "Name,Serial,Purchase date,Price\nÉtagère,0012345,2024-01-15,1299.50\nSaw,8939010102358478435,2023-12-03,89";

  test.each([
    [
      "semicolons and decimal commas",
      "Name;Serial;Purchase date;Price\nÉtagère;0012345;15.01.2024;1.299,50\nSaw;8939010102358478435;03.12.2023;89,00",
    ],
    ["tabs", CLEAN.replaceAll(",", "\t")],
    ["CRLF and a byte-order mark", `\ufeff${CLEAN.replaceAll("\n", "\r\n")}\r\n`],
    ["CR line ends", CLEAN.replaceAll("\n", "\r")],
    [
      "other header case and spacing",
      CLEAN.replace(/^.*/, " NAME ,serial_number,PurchaseDate, price "),
    ],
    [
      "a title, empty rows and a total",
      `Inventory, 2024\nName:,Owner\n\n${CLEAN.replace("\nSaw", "\n,,,\nSaw")}\nTotal,,,1388.50`,
    ],
    ["ruler rows", `${CLEAN.replace("\n", "\n---,---,---,---\n")}\n=====`],
    ["a sep= line", `sep=,\n${CLEAN}`],
    ["a repeated header", CLEAN.replace("\nSaw", "\nName,Serial,Purchase date,Price\nSaw")],
    ["spaces before quoted cells", CLEAN.replaceAll(",", ", ").replace("1299.50", '"1,299.50"')],
    [
      "currency symbols and US dates",
      CLEAN.replace("2024-01-15,1299.50", '1/15/24,"$1,299.50"').replace(
        "2023-12-03,89",
        "12/3/23,$89",
      ),
    ],
    [
      "month names",
      CLEAN.replace("2024-01-15", '"Monday, January 15th, 2024"').replace("2023-12-03", "3-Dec-23"),
    ],
    [
      "times and day counts",
      CLEAN.replace("2024-01-15", "2024-01-15T23:30:00Z").replace("2023-12-03", "45263"),
    ],
  ])("saved with %s gives the same items", async (_name, content) => {
    const { entries, problems, questions } = await importSpreadsheet(services, content);

    expect(entries).toMatchObject([
      {
        name: "Étagère",
        serial: "0012345",
        purchaseDate: "2024-01-15",
        priceMinor: 129950,
        notes: null,
      },
      {
        name: "Saw",
        serial: "8939010102358478435",
        purchaseDate: "2023-12-03",
        priceMinor: 8900,
        notes: null,
      },
    ]);
    expect([...problems, ...questions]).toEqual([]);
  });

  test("imported twice adds nothing the second time", async () => {
    await importSpreadsheet(services, CLEAN);

    expect((await importSpreadsheet(services, CLEAN)).counts).toMatchObject({
      addedItemCount: 0,
      existingItemCount: 2,
    });
  });
});

test("a value that is also a header word does not hide the rows above it", async () => {
  const choices = { hasHeaderRow: false, columnFields: ["name", "storageLocation"] };

  expect(await importEntries("Kettle,Kitchen\nLadder,Store\nSaw,Shed", choices)).toHaveLength(3);
});

test("claim details with header words do not outrank the header", async () => {
  expect(await importEntries("Name:,Owner,Date:,2026-01-01\nItem,Cost\nSaw,5")).toMatchObject([
    { name: "Saw", priceMinor: 500 },
  ]);
});

test("two identical rows are two items", async () => {
  expect((await importSpreadsheet(services, "Name\nChair\nChair")).counts.addedItemCount).toBe(2);
});

test("another program's row numbers are not taken as ids", async () => {
  await importSpreadsheet(services, "ID,Name\n1,Chair");

  expect((await importSpreadsheet(services, "ID,Name\n1,Table")).counts.addedItemCount).toBe(1);
});

test("categories are created once, regardless of case", async () => {
  await services.categoryService.saveCategory({ name: "Tools" });

  await importColumn("Category", ["TOOLS", "Küche", "KÜCHE", "Uncategorized"]);

  expect(await services.categoryService.listCategories()).toMatchObject([
    { name: "Küche" },
    { name: "Tools" },
  ]);
});

describe("a column's own values decide its format", () => {
  test("151.97 is read with a decimal point on a German phone", async () => {
    services = await createTestServices({ locale: GERMAN_LOCALE });

    const { entries } = await importColumn("Price", ["151.97", "1,299", "4.5000"]);

    expect(entries).toMatchObject([
      { priceMinor: 15197 },
      { priceMinor: 129900 },
      { priceMinor: 450 },
    ]);
  });

  test("one day-first date makes the whole column day first", async () => {
    const { entries } = await importColumn("Bought", ["03/12/2023", "15/01/2024"]);

    expect(entries).toMatchObject([{ purchaseDate: "2023-12-03" }, { purchaseDate: "2024-01-15" }]);
  });

  test.each([
    ["Bought", ["03/12/2023"], "purchaseDate"],
    ["Bought", ["15/01/2024", "01/15/2024", "03/12/2023"], "purchaseDate"],
    ["Price", ["1.299"], "price"],
    ["Warranty", ["2"], "warrantyLength"],
  ])("%s with %j raises a question", async (header, cells, field) => {
    expect((await importColumn(header, cells)).questions).toMatchObject([{ field }]);
  });
});

test.each([
  ["Bought", "09/30/0202", "Enter a year after 999"],
  ["Bought", "2023-02-30", "Enter a valid date"],
  ["Barcode", "QA0000101", "A barcode has 8, 12 or 13 digits"],
  ["Serial", "8.93901E+18", "It can't be read"],
  ["Price", "-5", "It can't be read"],
  ["Qty", "1.5", "Enter a whole number from 1 to 99,999"],
  ["Warranty", "2 years", "There is no purchase date to count from"],
])("an unreadable %s of %j goes to Notes and is reported", async (header, cell, reason) => {
  const { entries, problems } = await importColumn(header, [cell]);

  expect(entries).toMatchObject([{ name: "Item", notes: `${header}: ${cell}` }]);
  expect(problems.map(formatProblem)).toEqual([
    `Row 2, ${header}: "${cell}" goes to Notes. ${reason}.`,
  ]);
});

test.each([
  ["Serial", '["0012345","B,77"]', { serial: "0012345, B,77" }],
  ["Price", "€12", { priceMinor: 1200, currency: "EUR" }],
  ["Price (GBP)", "12", { priceMinor: 1200, currency: "GBP" }],
  ["Price", "n/a", { priceMinor: null, notes: null }],
  ["Warranty", "Lifetime", { hasLifetimeWarranty: true }],
  ["Warranty", "2030-01-31", { warrantyExpiry: "2030-01-31" }],
  ["Colour", "Red", { notes: "Colour: Red" }],
])("%s %j gives %j", async (header, cell, expectedFields) => {
  expect((await importColumn(header, [cell])).entries).toMatchObject([expectedFields]);
});

test("columns without a field can be left out", async () => {
  expect(await importEntries("Name,Colour\nSaw,Red", { keepsExtraColumns: false })).toMatchObject([
    { notes: null },
  ]);
});

test("a row that is one cell short is padded", async () => {
  expect(await importEntries("Name,Brand,Model\nSaw,Bahco")).toMatchObject([
    { brand: "Bahco", model: null },
  ]);
});

test.each([
  ["notes past 4,000 characters", `Name,Notes\nSaw,${"n".repeat(4001)}`, /all after 4,000 is cut/],
  ["a row without a name", "Name,Price\n,5", /has no name/],
  ["a row with only a blank serial list", 'Name,Serial\n,"["" ""]"', /so it is not imported/],
  ["a row named after its brand", "Name,Brand\n,Bahco", /so it is named "Bahco"/],
  ["more cells than headers", "Name,Price\nSaw,1,299.00", /more cells than the header/],
])("%s is flagged", async (_name, content, expectedMessage) => {
  expect((await importSpreadsheet(services, content)).problems).toEqual([
    { rowNumber: 2, message: expect.stringMatching(expectedMessage) },
  ]);
});

test("rows keep their numbers and line breaks past the parser's step size", async () => {
  const rows = Array.from(
    { length: 10_001 },
    (_, index) => `Item ${index},"a\nb",${index === 10_000 ? "x" : 1}`,
  );

  const { entries, problems } = await importSpreadsheet(
    services,
    `Name,Notes,Price\n${rows.join("\n")}`,
  );

  expect(entries.map(({ name }) => name)).toEqual(rows.map((row) => row.split(",")[0]));
  expect(problems).toMatchObject([{ rowNumber: 10_002 }]);
});

test.each(
  [
    ["Windows-1252 text", Buffer.from("Name\nÉtagère", "latin1"), /CSV UTF-8/],
    ["UTF-16 text", Buffer.from("Name\nSaw", "utf16le"), /CSV UTF-8/],
    ["an .xlsx file", Buffer.from("504b03041400060008000000210062ee9d68", "hex"), /CSV UTF-8/],
    ["an empty file", "\n,,\n", /no rows/],
    ["an unclosed quote", 'Name\nSaw\n"Axe\nFile', /Row 3 has a quotation mark/],
    ["100,001 rows", `Name${"\nx".repeat(100_001)}`, /100,000 rows/],
    ["more than 50 MB", new Uint8Array(MAX_SPREADSHEET_BYTES + 1), /50 MB/],
  ].map(([name, content, expectedDetail]) => ({ name, content, expectedDetail })),
)("$name is refused with its cause", async ({ content, expectedDetail }) => {
  const error = await importSpreadsheet(services, content).catch((cause) => cause);

  expect(getErrorMessage(error).detail).toMatch(expectedDetail);
});
