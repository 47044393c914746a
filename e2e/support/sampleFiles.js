const EXPORTED_AT = "2026-11-02T09:30:00.000Z";

function buildBackup(itemCount) {
  const timestamps = { createdAt: EXPORTED_AT, updatedAt: EXPORTED_AT };
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index}`,
    name: `Restored item ${index + 1}`,
    currency: "USD",
    ...timestamps,
  }));
  const backup = {
    format: "serial-records",
    version: 1,
    exportedAt: EXPORTED_AT,
    categories: [],
    items,
    attachments: [],
  };
  return { name: "items-backup-20261102-0930.json", content: JSON.stringify(backup) };
}

const SPREADSHEET = {
  name: "Household.csv",
  content: `Household inventory

Item,Make,Serial no.,Room,Bought,Cost,Colour
Espresso machine,Gaggia,GA-220417,Kitchen,03/04/2025,$449.00,Steel
Lawn mower,Honda,MZCG-8841207,Shed,05/06/2024,$629.00,Red
Record player,Rega,0012345,Living room,last spring,$525.00,
Total,,,,,"$1,603.00",`,
};

const UNKNOWN_HEADER_SPREADSHEET = { name: "list.csv", content: "Kettle,K-100\nToaster,T-200" };
const BINARY_FILE = { name: "photo.jpg", content: [0xff, 0xd8, 0xff, 0xe0] };

module.exports = { buildBackup, SPREADSHEET, UNKNOWN_HEADER_SPREADSHEET, BINARY_FILE };
