import { expandUpcE, hasWrongCheckDigit, isValidBarcode } from "@/utils/barcode";
import { extractGs1Serial } from "@/utils/gs1";

test.each(["9780201752847", "4006381333931", "036602301467", "48512343", "04963406", "05096893"])(
  "%s is valid",
  (barcode) => expect(isValidBarcode(barcode)).toBe(true),
);

test.each(["4006381333932", "036602301468", "04963407", "48512344", "12345", "abcdefgh"])(
  "%s is invalid",
  (barcode) => expect(isValidBarcode(barcode)).toBe(false),
);

test.each([
  ["04963406", "049000006346"],
  ["01264904", "012000006494"],
  ["01234531", "012300000451"],
  ["01234543", "012340000053"],
  ["12345670", "123456000070"],
  ["48512343", null],
])("expands %s to %s", (barcode, expectedUpcA) => {
  expect(expandUpcE(barcode)).toBe(expectedUpcA);
});

test("the first 12 digits of a barcode are not flagged while typing", () => {
  expect(hasWrongCheckDigit("400638133393", { isComplete: false })).toBe(false);
  expect(hasWrongCheckDigit("400638133393", { isComplete: true })).toBe(true);
});

test.each([
  ["010454873613258021AB12", "AB12"],
  ["]d2010454873613258021AB12", "AB12"],
  ["]C121AB12", "AB12"],
  ["\x1d01045487361325801121010110LOT21\x1d21AB12\x1d240X", "AB12"],
  ["(01)04548736132580(21)AB12(10)LOT", "AB12"],
  ["https://id.example/01/04548736132580/21/AB%2F12?17=270101", "AB/12"],
  ["010454873613258010LOT21AB", null],
  ["21AB12", null],
  ["SN-4471", null],
])("the GS1 serial of %j is %j", (data, expectedSerial) => {
  expect(extractGs1Serial(data)).toBe(expectedSerial);
});
