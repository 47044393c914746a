import { findHiddenMatch } from "@/utils/searchMatch";

const ITEM = {
  name: "Drill",
  brand: "Makita",
  serial: "SN-4471",
  storageLocation: "Étagère",
  notes: "Serviced by the dealer in spring, with a new chuck fitted",
};

test.each([
  ["drill", null],
  ["drill etagere", { label: "Location", text: "Étagère" }],
  ["sn4471", { label: "Serial", text: "SN-4471" }],
  ["chuck", { label: "Note", text: "…new chuck fitted" }],
])("searching %j explains the row with %j", (searchText, expectedMatch) => {
  expect(findHiddenMatch(ITEM, searchText)).toEqual(expectedMatch);
});
