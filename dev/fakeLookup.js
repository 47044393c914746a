import { LOOKUP_TIMEOUT_MS } from "@/constants/limits";

/** Any other barcode gives no result. */
export const FAKE_BARCODES = {
  headphones: "4548736132580",
  highlighter: "4006381333931",
  longTitle: "9780201752847",
  unknown: "5449000039231",
  slow: "036602301467",
  failing: "045496442736",
};

const PRODUCTS = {
  [FAKE_BARCODES.headphones]: {
    title: "Wireless headphones",
    brand: "Sony",
    category: "Electronics",
    imageUrl: "https://images.example/headphones.jpg",
  },
  [FAKE_BARCODES.highlighter]: { title: "Highlighter pen", brand: "Stabilo", category: "Office" },
  [FAKE_BARCODES.longTitle]: { title: "Extra long title ".repeat(18).slice(0, 300) },
};

function waitPastTimeout(signal) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, LOOKUP_TIMEOUT_MS + 2000);
    signal.addEventListener("abort", () => {
      clearTimeout(timeoutId);
      reject(new Error("Lookup aborted by signal"));
    });
  });
}

export async function lookupBarcode(barcode, { signal }) {
  if (barcode === FAKE_BARCODES.failing) throw new Error("Network request failed");
  if (barcode === FAKE_BARCODES.slow) await waitPastTimeout(signal);
  return PRODUCTS[barcode] ? { barcode, ...PRODUCTS[barcode] } : null;
}
