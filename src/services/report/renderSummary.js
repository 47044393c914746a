import { html } from "./html";

/** `group` is `{ name, itemCount, totals }`, and `totals` maps a currency to its sum. */
function renderTotals({ totals }, formatPrice) {
  return [...totals].map(
    ([currency, totalMinor]) => html`<div>${formatPrice(totalMinor, currency)}</div>`,
  );
}

function renderGroupRow(group, formatPrice, className = "") {
  return html`<tr class="${className}">
    <td>${group.name}</td>
    <td class="number">${group.itemCount}</td>
    <td class="number">${renderTotals(group, formatPrice)}</td>
  </tr>`;
}

export function renderSummary({ overall, groups, groupLabel, unpricedCount }, { formatPrice }) {
  return html`<section class="summary">
    <table class="figures">
      <tr>
        <td><strong>${overall.itemCount}</strong>${overall.itemCount === 1 ? "Item" : "Items"}</td>
        ${[...overall.totals].map(
          ([currency, totalMinor]) =>
            html`<td>
              <strong>${formatPrice(totalMinor, currency)}</strong>Purchase value, ${currency}
            </td>`,
        )}
      </tr>
    </table>
    <h2>By ${groupLabel.toLowerCase()}</h2>
    <table class="groups">
      <thead>
        <tr>
          <th>${groupLabel}</th>
          <th class="number">Items</th>
          <th class="number">Purchase value</th>
        </tr>
      </thead>
      ${groups.map((group) => renderGroupRow(group, formatPrice))}
      ${renderGroupRow(overall, formatPrice, "total")}
    </table>
    <p class="muted">
      Values are the purchase prices that the owner recorded, times the quantity. Currencies are not
      converted. ${unpricedCount > 0 && `Items without a recorded price: ${unpricedCount}.`}
    </p>
    <table class="signature muted">
      <tr>
        ${["Name", "Policy or claim number", "Date and signature"].map((label) => html`<td><div>${label}</div></td>`)}
      </tr>
    </table>
  </section>`;
}
