export const BARCODE_CHECK_MESSAGE = "Check the barcode digits";

const BARCODE_LENGTHS = [8, 12, 13];
const GTIN_LENGTH = 14;

export function removeBarcodeSeparators(text) {
  return text.replace(/[\s-]/g, "");
}

export function hasBarcodeLength(barcode) {
  return BARCODE_LENGTHS.includes(barcode.length);
}

function passesGs1Check(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

function expandUpcEPayload([a, b, c, d, e, f]) {
  if (f <= "2") return `${a}${b}${f}0000${c}${d}${e}`;
  if (f === "3") return `${a}${b}${c}00000${d}${e}`;
  if (f === "4") return `${a}${b}${c}${d}00000${e}`;
  return `${a}${b}${c}${d}${e}0000${f}`;
}

/** Returns the UPC-A form of a valid UPC-E `barcode`, and null for any other input. */
export function expandUpcE(barcode) {
  if (!/^[01]\d{7}$/.test(barcode)) return null;
  const upcA = barcode[0] + expandUpcEPayload(barcode.slice(1, 7)) + barcode[7];
  return passesGs1Check(upcA) ? upcA : null;
}

/** Eight digits are valid as either EAN-8 or UPC-E, whose check digit covers its expansion. */
export function isValidBarcode(barcode) {
  if (!/^\d+$/.test(barcode) || !hasBarcodeLength(barcode)) return false;
  return passesGs1Check(barcode) || expandUpcE(barcode) !== null;
}

/** Until `isComplete`, only 13 digits count, since 8 and 12 can be the start of a longer code. */
export function hasWrongCheckDigit(typedText, { isComplete }) {
  const barcode = removeBarcodeSeparators(typedText);
  const hasFinalLength = isComplete ? hasBarcodeLength(barcode) : barcode.length === 13;
  return hasFinalLength && !isValidBarcode(barcode);
}

/** Key under which the UPC-E, UPC-A and EAN-13 forms of one product are equal. */
export function getBarcodeKey(barcode) {
  return (expandUpcE(barcode) ?? barcode).padStart(GTIN_LENGTH, "0");
}
