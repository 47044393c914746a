const SERIAL_AI = "21";
const GROUP_SEPARATOR = "\x1d";

/**
 * Total length, with the AI, of the elements that need no separator, keyed by the first 2 digits.
 */
const FIXED_ELEMENT_LENGTHS = {
  "00": 20,
  "01": 16,
  "02": 16,
  11: 8,
  12: 8,
  13: 8,
  15: 8,
  16: 8,
  17: 8,
  20: 4,
  31: 10,
  32: 10,
  33: 10,
  34: 10,
  35: 10,
  36: 10,
  41: 16,
};

// A symbology identifier or a leading FNC1. Without one, only a leading GTIN marks GS1 data.
const GS1_PREFIX = /^(?:\](?:C1|d2|Q3)\x1d?|\x1d|(?=01\d{14}))/;
const BRACKETED_SERIAL = /^(?:\(\d{2,4}\)[^(]*)*\(21\) *([^(]+)/;
const DIGITAL_LINK_SERIAL = /^https?:\/\/.+\/01\/\d{8,14}(?:\/[^?#]*)?\/21\/([^/?#]+)/;

function findSerialElement(elementString) {
  for (const segment of elementString.split(GROUP_SEPARATOR)) {
    let remainder = segment;
    while (FIXED_ELEMENT_LENGTHS[remainder.slice(0, 2)]) {
      remainder = remainder.slice(FIXED_ELEMENT_LENGTHS[remainder.slice(0, 2)]);
    }
    if (remainder.startsWith(SERIAL_AI)) return remainder.slice(SERIAL_AI.length);
  }
  return null;
}

function decodePathSegment(segment) {
  return segment.replace(/%([0-9a-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}

/** Returns the serial (AI 21) of a GS1 element string or Digital Link, or null if it has none. */
export function extractGs1Serial(data) {
  const linkSerial = DIGITAL_LINK_SERIAL.exec(data)?.[1];
  if (linkSerial) return decodePathSegment(linkSerial);
  const bracketedSerial = BRACKETED_SERIAL.exec(data)?.[1];
  if (bracketedSerial) return bracketedSerial.trim();
  return (GS1_PREFIX.test(data) && findSerialElement(data.replace(GS1_PREFIX, ""))) || null;
}

/** Returns the values in a scanned code that could be a serial, the likeliest first. */
export function getSerialCandidates(data) {
  const printableText = data
    .replace(/^\](?:C1|d2|Q3)/, "")
    .replace(/[\x00-\x1f]+/g, " ")
    .trim();
  return [extractGs1Serial(data), printableText].filter(Boolean);
}
