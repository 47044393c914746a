import * as fc from "fast-check";
import { MAX_PRICE_MINOR } from "@/constants/limits";
import { formatMoney, formatPriceDigits, parsePriceMinor } from "@/utils/money";

test.each([
  ["19.99", ".", 1999],
  ["19,99", ".", 1999],
  ["19.99", ",", 1999],
  [" $19.99 ", ".", 1999],
  ["19,99 €", ",", 1999],
  ["1.299,00", ".", 129900],
  ["1,299.00", ",", 129900],
  ["1 299,00", ".", 129900],
  ["1\u202f299,00", ",", 129900],
  ["CHF 1'299.50", ".", 129950],
  ["1,299", ".", 129900],
  ["1.299", ",", 129900],
  ["1,00,000", ".", 10000000],
  ["18700", ".", 1870000],
  ["١٩٫٩٩", ".", 1999],
  [".5", ".", 50],
  ["0", ".", 0],
  ["", ".", null],
])("parses %j with decimalSeparator %j as %j", (text, decimalSeparator, priceMinor) => {
  expect(parsePriceMinor(text, decimalSeparator)).toEqual({ priceMinor });
});

test.each([
  ["1.299", "Use at most 2 decimals"],
  ["0,299", "Use at most 2 decimals"],
  ["-5", "The price can't be negative"],
  ["$-5", "The price can't be negative"],
  ["abc", "Enter the price as a number"],
  ["1.5k", "Enter the price as a number"],
  ["1.2.3", "Check the commas and points in the price"],
  ["1,299.000,5", "Check the commas and points in the price"],
  ["9".repeat(20), "The price is too large"],
])("refuses %j in en-US", (text, error) => {
  expect(parsePriceMinor(text, ".")).toEqual({ error });
});

test("formatPriceDigits is read back unchanged", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PRICE_MINOR }),
      fc.constantFrom(".", ","),
      (priceMinor, separator) => {
        expect(parsePriceMinor(formatPriceDigits(priceMinor, separator), separator)).toEqual({
          priceMinor,
        });
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [1870000, "JPY", "¥18,700"],
  [1870050, "JPY", "¥18,700.50"],
  [0, "USD", "$0.00"],
  [169900, "USD", "$1,699.00"],
])("formats %i %s as %s", (priceMinor, currency, expectedText) => {
  expect(formatMoney(priceMinor, currency, "en-US")).toBe(expectedText);
});
