import { z } from "zod";
import { expandUpcE } from "@/utils/barcode";

const optionalTextSchema = z.string().trim().min(1).optional().catch(undefined);
const imageUrlSchema = z
  .url({ protocol: /^https$/ })
  .optional()
  .catch(undefined);
const categoriesSchema = z.array(z.string()).catch([]);
const foundResponseSchema = z.object({
  result: z.object({ id: z.literal("product_found") }),
  product: z.looseObject({}),
});

/** Returns the product of a successful response, and null for any other body. */
function parseProduct(body) {
  try {
    return foundResponseSchema.parse(JSON.parse(body)).product;
  } catch {
    return null;
  }
}

/**
 * Returns `lookupBarcode(barcode, { signal })`, which resolves to a LookupResult or null and
 * rejects when the connection fails. Open Food Facts redirects beauty, pet food and general
 * products to their own hosts.
 */
export function createLookupClient({ baseUrl, client, languageCode }) {
  const titleFields = [
    `product_name_${languageCode}`,
    "product_name",
    "product_name_en",
    "generic_name",
  ];
  const categoryField = `categories_tags_${languageCode}`;
  const fields = [...new Set([...titleFields, "brands", categoryField, "image_front_url"])];
  const contactSuffix = client.contact ? ` (${client.contact})` : "";

  async function fetchProduct(code, signal) {
    const query = `product_type=all&lc=${languageCode}&fields=${fields.join(",")}`;
    const response = await fetch(`${baseUrl}/api/v3/product/${encodeURIComponent(code)}?${query}`, {
      signal,
      credentials: "omit",
      headers: { "User-Agent": `${client.name}/${client.version}${contactSuffix}` },
    });
    return response.ok ? parseProduct(await response.text()) : null;
  }

  function toLookupResult(barcode, product) {
    const title = titleFields
      .map((field) => optionalTextSchema.parse(product[field]))
      .find(Boolean);
    const brand = optionalTextSchema.parse(product.brands)?.split(",")[0].trim();
    const imageUrl = imageUrlSchema.parse(product.image_front_url);
    // A tag without a translation keeps its language prefix, as in "fr:gaufres".
    const category = categoriesSchema
      .parse(product[categoryField])
      .find((tag) => !tag.includes(":"));
    return title || brand || imageUrl ? { barcode, title, brand, category, imageUrl } : null;
  }

  return async function lookupBarcode(barcode, { signal } = {}) {
    const upcA = expandUpcE(barcode);
    const product =
      (await fetchProduct(barcode, signal)) ?? (upcA && (await fetchProduct(upcA, signal)));
    return product ? toLookupResult(barcode, product) : null;
  };
}
