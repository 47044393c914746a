import { ATTACHMENT_KIND_LABELS } from "@/constants/item";
import { splitIntoBatches } from "@/utils/array";
import { formatOwnershipStatus } from "@/utils/text";
import { html, SafeHtml } from "./html";

const DOCUMENTS_PER_ROW = 2;

// With longer notes, the item and a row of documents might not fit on one page together.
const MAX_NOTES_LENGTH_BESIDE_DOCUMENTS = 800;

function describeWarranty({ hasLifetimeWarranty, warrantyExpiry }, { formatDate, today }) {
  if (hasLifetimeWarranty) return "Lifetime";
  return (
    warrantyExpiry && `${warrantyExpiry < today ? "Ended" : "Until"} ${formatDate(warrantyExpiry)}`
  );
}

function describePrice({ priceMinor, currency, quantity }, { formatPrice }) {
  if (priceMinor === null) return null;
  const unitPrice = formatPrice(priceMinor, currency);
  return quantity === 1
    ? unitPrice
    : `${unitPrice} each, ${formatPrice(priceMinor * quantity, currency)} in total`;
}

function renderFacts({ item, pdfNames, missingImageCount }, context) {
  const { options, formatDate } = context;
  const facts = [
    ["Brand", item.brand],
    ["Model", item.model, "identifier"],
    ["Serial number", item.serial, "identifier"],
    ["Barcode", item.barcode, "identifier"],
    ["Category", item.categoryName],
    ["Location", options.includesLocation && item.storageLocation],
    ["Purchase date", item.purchaseDate && formatDate(item.purchaseDate)],
    ["Purchased at", item.purchasePlace],
    ["Quantity", item.quantity > 1 && item.quantity],
    ["Price", options.includesPrice && describePrice(item, context)],
    ["Warranty", describeWarranty(item, context)],
    ["PDFs on file", pdfNames.join(", ")],
    ["Missing images", missingImageCount],
  ];
  return facts
    .filter(([, value]) => value)
    .map(
      ([label, value, className]) =>
        html`<tr>
          <th>${label}</th>
          <td class="${className}">${value}</td>
        </tr>`,
    );
}

/** Base64 needs no escaping, and scanning it would be slow. */
function renderImage(base64, altText) {
  return html`<img src="data:image/jpeg;base64,${new SafeHtml(base64)}" alt="${altText}" />`;
}

function renderDocumentRow(documents, itemNumber) {
  return html`<div class="documents block">
    ${documents.map(({ kind, base64 }) => {
      const caption = `Item ${itemNumber}: ${ATTACHMENT_KIND_LABELS[kind]}`;
      return html`<figure>
        <figcaption>${caption}</figcaption>
        ${renderImage(base64, caption)}
      </figure>`;
    })}
  </div>`;
}

/**
 * An item's facts and its first row of documents stay on one page. Further rows follow whole,
 * each captioned with the item's number.
 */
export function renderItem(content, context) {
  const { item, itemNumber, photoBase64, documents } = content;
  const notes = context.options.includesNotes && item.notes;
  const documentRows = splitIntoBatches(documents, DOCUMENTS_PER_ROW).map((row) =>
    renderDocumentRow(row, itemNumber),
  );
  const attachedRowCount = notes?.length > MAX_NOTES_LENGTH_BESIDE_DOCUMENTS ? 0 : 1;
  const status =
    item.ownershipStatus !== "owned" && formatOwnershipStatus(item, context.formatDate);

  return html`<article class="item block">
      <h3>${itemNumber}. ${item.name} ${status && html`<span class="status">${status}</span>`}</h3>
      <table class="layout">
        <tr>
          <td>
            <table class="facts">
              ${renderFacts(content, context)}
            </table>
          </td>
          <td class="photo">${photoBase64 && renderImage(photoBase64, "Photo")}</td>
        </tr>
      </table>
      ${notes && html`<p><span class="muted">Notes:</span> ${notes}</p>`}
      ${documentRows.slice(0, attachedRowCount)}
    </article>
    ${documentRows.slice(attachedRowCount)}`;
}
