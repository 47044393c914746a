import { createTestServices } from "../../support/createTestServices";
import { importSpreadsheet } from "../../support/spreadsheetFiles";

async function importLines(...lines) {
  return (await importSpreadsheet(await createTestServices(), lines.join("\n"))).entries;
}

test("reads a Homebox export", async () => {
  const entries = await importLines(
    "HB.url,HB.location,HB.tags,HB.name,HB.description,HB.manufacturer,HB.notes,HB.purchase_price,HB.purchase_time,HB.sold_date",
    "/location/1,,,Bedroom,,,,0,,",
    "/item/2,Home / Bedroom,Lights; Smart,Lamp,Brass,Acme,'- dented,0,2021-10-13,2025-01-01",
  );

  expect(entries).toMatchObject([
    {
      name: "Lamp",
      brand: "Acme",
      storageLocation: "Home / Bedroom",
      categoryName: "Lights",
      priceMinor: null,
      purchaseDate: "2021-10-13",
      ownershipStatus: "sold",
      notes: "Brass\n- dented\nHB.url: /item/2\nHB.tags: Lights, Smart",
    },
  ]);
});

test("reads a Warracker export", async () => {
  const entries = await importLines(
    '"ProductName","IsLifetime","ExpirationDate","PurchasePrice","SerialNumber","Tags","Vendor","Notes","Currency"',
    '"Vice","TRUE","","89","[""V-1""]","[""Tools""]","Shop","\t- oiled","GBP"',
    '"急須","FALSE","2026-02-28","18700","[]","[]","","","JPY"',
  );

  expect(entries).toMatchObject([
    {
      hasLifetimeWarranty: true,
      serial: "V-1",
      categoryName: "Tools",
      purchasePlace: "Shop",
      notes: "- oiled",
      currency: "GBP",
    },
    { warrantyExpiry: "2026-02-28", priceMinor: 1870000, serial: null, currency: "JPY" },
  ]);
});

test("reads a Snipe-IT export, where an asset may have no name", async () => {
  const entries = await importLines(
    "\ufeffAsset Name,Manufacturer,Model,Model No.,,Purchased,Cost,Warranty,Warranty Expires",
    ',Dell,Latitude,5440,,1/23/23,"1,234.56",36,',
  );

  expect(entries).toMatchObject([
    {
      name: "Dell 5440",
      priceMinor: 123456,
      purchaseDate: "2023-01-23",
      warrantyExpiry: "2026-01-23",
      notes: "Model: Latitude",
    },
  ]);
});

test("reads a Sortly export", async () => {
  const entries = await importLines(
    "Entry Type,Entry Name,Value,Price,Quantity,Primary Folder,Subfolder-level1",
    "Folder,Shed,,,,,",
    "Item,Hook,45.00,4.50,10,Shed,Wall",
  );

  expect(entries).toMatchObject([
    { name: "Hook", priceMinor: 450, quantity: 10, storageLocation: "Shed / Wall" },
  ]);
});

test("reads an insurer's worksheet", async () => {
  const entries = await importLines(
    "Contents claim,,,,,,",
    "Claim number:,C-1,,Date:,2026-01-01,,",
    "Item #,Room,Item Description,Brand or Manufacturer,Model#,Cost,Total Cost",
    "1,Den,Television,LG,C3,$900.00,$900.00",
    ",,,,Total,,$900.00",
  );

  expect(entries).toMatchObject([
    { name: "Television", storageLocation: "Den", brand: "LG", model: "C3", priceMinor: 90000 },
  ]);
});
