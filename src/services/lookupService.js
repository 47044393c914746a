import { LOOKUP_TIMEOUT_MS, MAX_ITEM_NAME_LENGTH } from "@/constants/limits";
import * as itemRepository from "@/repositories/itemRepository";
import { truncateText } from "@/utils/text";

/**
 * An outcome is `{ status, fields, categoryName, imageUrl }`. `status` is "owned" (copied from an
 * item in the collection), "found", "notFound" or "offline"; `fields` holds item fields to fill.
 */
export function createLookupService({ database, network, lookupBarcode }) {
  async function findOwnedProduct(barcode, excludedItemId = null) {
    const item = await database.runRead((connection) =>
      itemRepository.findLatestItemByBarcode(connection, barcode, excludedItemId),
    );
    if (!item) return null;
    const { name, brand, model, categoryId } = item;
    return { status: "owned", fields: { name, brand, model, categoryId } };
  }

  async function fetchProduct(barcode, signal) {
    if (!(await network.isConnected())) return { status: "offline" };
    const product = await lookupBarcode(barcode, { signal });
    if (!product) return { status: "notFound" };
    const name = product.title && truncateText(product.title, MAX_ITEM_NAME_LENGTH);
    return {
      status: "found",
      fields: { name, brand: product.brand, model: product.model },
      categoryName: product.category,
      imageUrl: product.imageUrl,
    };
  }

  /** The timeout includes the connectivity check, which can take 5 seconds on iOS. */
  async function fetchProductWithTimeout(barcode) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), LOOKUP_TIMEOUT_MS);
    const aborted = new Promise((_, reject) => controller.signal.addEventListener("abort", reject));
    try {
      return await Promise.race([fetchProduct(barcode, controller.signal), aborted]);
    } catch {
      return { status: "offline" };
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function lookUpProduct(barcode, excludedItemId) {
    return (await findOwnedProduct(barcode, excludedItemId)) ?? fetchProductWithTimeout(barcode);
  }

  return { findOwnedProduct, lookUpProduct };
}
